import type { LibrarySkill } from '@aiteam/contract/skill-library';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Pressable } from '@/components/Pressable';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { useMembers } from '@/state/members';
import { makeStyles, space } from '@/theme';
import { isUsedBy, useGiveSkill } from './useGiveSkill';

function AddButton({ skill, agentId }: { skill: LibrarySkill; agentId: string }): ReactElement {
  const { t } = useTranslation();
  const give = useGiveSkill();
  if (isUsedBy(skill, agentId)) return <Tag pill tone="success" icon="checkmark" label={t('skills.added')} />;
  return (
    <Button
      variant="secondary"
      label={t('common.add')}
      aria-label={t('skills.addNamed', { name: skill.title })}
      onPress={() => give(skill, agentId)}
    />
  );
}

interface Props {
  skill: LibrarySkill;
  agentId?: string;
  onPress: () => void;
}

export function LibraryRow({ skill, agentId, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { list } = useFormat();
  const users = useMembers().data?.filter(({ memberId }) => isUsedBy(skill, memberId)) ?? [];
  return (
    <View style={styles.row}>
      <Pressable onPress={onPress} style={styles.main}>
        <View style={styles.titleLine}>
          <Text variant="message" weight="semibold" style={styles.title}>
            {skill.title}
          </Text>
          {!skill.ownerId && <Tag label={t('skills.builtIn')} />}
        </View>
        <Text variant="small" tone="secondary" numberOfLines={2}>
          {skill.description}
        </Text>
        {users.length > 0 && (
          <Text variant="small" tone="accent" numberOfLines={1}>
            {t('skills.usedByNames', { names: list(users.map(({ displayName }) => displayName)) })}
          </Text>
        )}
      </Pressable>
      {agentId && (
        <View style={styles.action}>
          <AddButton skill={skill} agentId={agentId} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderColor: colors.border },
  main: { flex: 1, gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  title: { flexShrink: 1 },
  action: { paddingRight: space.lg },
}));
