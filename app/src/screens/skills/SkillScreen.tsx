import type { Skill } from '@aiteam/contract/skill-library';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import type { RouteParams } from '@/navigation/types';
import { useMember } from '@/state/members';
import { space } from '@/theme';
import { AsksSection } from './AsksSection';
import { BodySection } from './BodySection';
import { FilesSection } from './files/FilesSection';
import { SkillActions } from './SkillActions';
import { isUsedBy, useGiveSkill } from './useGiveSkill';
import { UsersSection } from './UsersSection';
import { useLocale, useSkill } from './useSkill';
import { VersionsSection } from './versions/VersionsSection';

function Summary({ skill, agentId }: { skill: Skill; agentId?: string }): ReactElement {
  const { t } = useTranslation();
  const { description, version, license } = skill;
  const owner = useMember(skill.ownerId);
  const agent = useMember(agentId);
  const give = useGiveSkill();
  return (
    <SectionCard padded>
      <Text variant="message">{description}</Text>
      <View style={styles.facts}>
        <Tag pill label={version ? t('skills.versions.number', { version }) : t('skills.builtIn')} />
        {owner && (
          <Text variant="small" tone="secondary">
            {t('agents.owner', { name: owner.displayName })}
          </Text>
        )}
      </View>
      {license && (
        <Text variant="small" tone="secondary" numberOfLines={3}>
          {t('skills.license', { license })}
        </Text>
      )}
      {agent && !isUsedBy(skill, agent.memberId) && (
        <Button
          icon="add"
          label={t('skills.giveTo', { name: agent.displayName })}
          onPress={() => give(skill, agent.memberId)}
        />
      )}
    </SectionCard>
  );
}

/** A built-in skill is English, which readers of another language see only when they ask. */
function Content({ skill }: { skill: Skill }): ReactElement {
  const { t } = useTranslation();
  const [asked, setAsked] = useState(false);
  const isForeign = useLocale() !== 'en' && skill.ownerId === null;
  if (isForeign && !asked)
    return (
      <Notice
        text={t('skills.inEnglish')}
        action={{ label: t('skills.showEnglish'), onPress: () => setAsked(true) }}
      />
    );
  return (
    <>
      <AsksSection asks={skill.asks} />
      <BodySection body={skill.body} />
      <FilesSection skill={skill} editable={skill.can.edit} />
    </>
  );
}

export default function SkillScreen({ workspaceId, agentId, name }: RouteParams['Skill']): ReactElement {
  const { t } = useTranslation();
  const query = useSkill(name);
  return (
    <Screen
      scroll
      title={query.data?.title ?? t('skills.title')}
      actions={query.data && <SkillActions workspaceId={workspaceId} agentId={agentId} skill={query.data} />}
    >
      <QueryView query={query}>
        {(skill) => (
          <>
            <Summary skill={skill} agentId={agentId} />
            <UsersSection workspaceId={workspaceId} skill={skill} />
            <Content key={skill.name} skill={skill} />
            {skill.ownerId && <VersionsSection workspaceId={workspaceId} skill={skill} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
