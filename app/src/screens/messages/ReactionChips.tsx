import type { Reaction } from '@aiteam/contract/messages';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { useMe } from '@/state/session';
import { makeStyles, radius, size, space, tint } from '@/theme';
import { showWhoReacted } from './showWhoReacted';

interface Props {
  reactions: Reaction[];
  onToggle: (emoji: string) => void;
}

export function ReactionChips({ reactions, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useMe();
  return (
    <View style={styles.chips}>
      {reactions.map(({ emoji, memberIds }) => {
        const mine = memberIds.includes(me.id);
        return (
          <Pressable
            key={emoji}
            role="checkbox"
            aria-checked={mine}
            aria-label={t('messages.reaction', { emoji, count: memberIds.length })}
            feedback="fade"
            style={styles.target}
            onPress={() => onToggle(emoji)}
            onLongPress={() => showWhoReacted(reactions)}
          >
            <View style={[styles.chip, mine && styles.mine]}>
              <Text>{emoji}</Text>
              <Text variant="small" weight="semibold" tone={mine ? 'accent' : 'secondary'}>
                {memberIds.length}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, marginVertical: -space.xs },
  target: { minHeight: size.touch, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  mine: { borderColor: colors.accent, backgroundColor: tint(colors.accent) },
}));
