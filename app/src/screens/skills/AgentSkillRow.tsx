import { skillApi, type AgentSkill } from '@aiteam/contract/skills';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { patchItems, refresh, request, useAction } from '@/api';
import { IconButton } from '@/components/IconButton';
import { openSheet } from '@/components/layers';
import { anchorOf, showMenu, type MenuItem } from '@/components/menu';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { space } from '@/theme';
import { VersionSheet } from './versions/VersionSheet';

interface Props {
  workspaceId: string;
  agentId: string;
  skill: AgentSkill;
}

function UpdateNotice({
  agentId: id,
  skill: { name, title, version, latestVersion },
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!version || !latestVersion || version === latestVersion) return null;
  const action = {
    label: t('skills.update.take', { version: latestVersion }),
    async run() {
      await request(skillApi.toggle, { params: { id, name }, body: { version: latestVersion } });
      await refresh(skillApi.list, { id });
    },
  };
  const review = (): void =>
    openSheet((close) => (
      <VersionSheet name={name} version={latestVersion} since={version} action={action} onClose={close} />
    ));
  return (
    <View style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
      <Notice
        text={t('skills.update.available', { name: title })}
        action={{ label: t('skills.update.review'), onPress: review }}
      />
    </View>
  );
}

/** A skill of an agent, for those who manage it. */
export function AgentSkillRow(props: Props): ReactElement {
  const { t } = useTranslation();
  const { workspaceId, agentId, skill } = props;
  const { name } = skill;
  const params = { id: agentId, name };
  // Changes to one agent's skills are saved in the order made, and the list is then read again.
  const inOrder = { scope: { id: agentId }, onSettled: () => void refresh(skillApi.list, { id: agentId }) };
  const toggle = useAction(skillApi.toggle, inOrder);
  const remove = useAction(skillApi.remove, inOrder);

  function setEnabled(enabled: boolean): void {
    patchItems(skillApi.list, { id: agentId }, (items) =>
      items.map((item) => (item.name === name ? { ...item, enabled } : item)),
    );
    toggle.mutate({ params, body: { enabled } });
  }

  function takeAway(): void {
    remove.mutate({ params });
    patchItems(skillApi.list, { id: agentId }, (items) => items.filter((item) => item.name !== name));
  }

  const items: MenuItem[] = [
    {
      icon: 'reader-outline',
      label: t('skills.open'),
      onPress: () => navigate('Skill', { workspaceId, agentId, name }),
    },
    {
      icon: 'copy-outline',
      label: t('skills.customise'),
      onPress: () => navigate('SkillEditor', { workspaceId, agentId, copyOf: name }),
    },
    { icon: 'trash-outline', label: t('skills.removeFromAgent'), destructive: true, onPress: takeAway },
  ];

  return (
    <>
      <SwitchRow
        bold
        lines={3}
        title={skill.title}
        subtitle={skill.description}
        value={skill.enabled}
        onChange={setEnabled}
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('skills.actions', { name: skill.title })}
            onPress={(event) => showMenu({ title: skill.title, items, anchor: anchorOf(event) })}
          />
        }
      />
      <UpdateNotice {...props} />
    </>
  );
}
