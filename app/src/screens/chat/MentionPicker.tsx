import { foldText } from '@aiteam/contract/text';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { MemberRow } from '@/components/MemberRow';
import { useTranslation } from '@/i18n/translation';
import { nameKeyOf, type MemberProfile } from '@/state/members';
import { makeStyles, radius, space, useLayout } from '@/theme';

const MOST_SUGGESTIONS = 5;

/** Those whose name starts with what was typed, then those whose name only contains it. */
export function suggestMembers(members: MemberProfile[], query: string): MemberProfile[] {
  const typed = foldText(query);
  return members
    .map((member) => ({ member, at: nameKeyOf(member).indexOf(typed) }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => Math.sign(a.at) - Math.sign(b.at))
    .slice(0, MOST_SUGGESTIONS)
    .map(({ member }) => member);
}

interface Props {
  members: MemberProfile[];
  /** The one that Enter would pick. */
  active?: MemberProfile;
  onPick: (member: MemberProfile) => void;
}

export function MentionPicker({ members, active, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasKeys = useLayout() !== 'phone';
  return (
    <ScrollView
      role="group"
      aria-label={t('chat.mentionSuggestions')}
      keyboardShouldPersistTaps="always"
      style={styles.picker}
    >
      {members.map((member) => (
        <MemberRow
          key={member.memberId}
          memberId={member.memberId}
          opensCard={false}
          onPress={() => onPick(member)}
          style={hasKeys && member === active && styles.active}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  picker: {
    flexGrow: 0,
    marginBottom: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
  },
  active: { backgroundColor: colors.pressed },
}));
