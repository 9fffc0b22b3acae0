import type { AgentTemplate } from '@aiteam/contract/templates';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Pressable } from '@/components/Pressable';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { makeStyles, radius, space } from '@/theme';

const SKILLS_SHOWN = 2;

export function TemplateCard({
  template,
  onPress,
}: {
  template: AgentTemplate;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, role, icon, description, skillSummaries } = template;
  const moreSkills = skillSummaries.length - SKILLS_SHOWN;
  return (
    <Pressable feedback="fade" onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <Avatar name={name} icon={icon} size={56} />
        <View style={styles.names}>
          <Text variant="subheading">{name}</Text>
          <Text tone="accent" weight="semibold">
            {role}
          </Text>
        </View>
      </View>
      <Text tone="secondary" numberOfLines={3} style={styles.description}>
        {description}
      </Text>
      <View style={styles.skills}>
        {skillSummaries.slice(0, SKILLS_SHOWN).map((skill) => (
          <Tag key={skill.name} pill label={skill.title} />
        ))}
        {moreSkills > 0 && <Tag pill label={t('templates.moreSkills', { number: moreSkills })} />}
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderRadius: radius.xl,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
  description: { flexGrow: 1 },
  skills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
}));
