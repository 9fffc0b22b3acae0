import type { Agent } from '@aiteam/contract/agents';
import { channelApi } from '@aiteam/contract/channels';
import { languageNames } from '@aiteam/contract/languages';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '@/api';
import { Button } from '@/components/Button';
import { MemberAvatar } from '@/components/MemberAvatar';
import { Notice } from '@/components/Notice';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { AgentActivity } from '@/screens/presence/AgentActivity';
import { PresenceDetails } from '@/screens/presence/PresenceDetails';
import { useMember } from '@/state/members';
import { space } from '@/theme';

export function AgentProfile({
  agent,
  onPause,
}: {
  agent: Agent;
  onPause: (paused: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { id, workspaceId, name, roleTitle, paused } = agent;
  const owner = useMember(agent.ownerId);
  const openDm = useAction(channelApi.openDm, {
    onSuccess: (channel) => navigate('Channel', { workspaceId, channelId: channel.id }),
  });

  return (
    <SectionCard padded>
      <View style={styles.identity}>
        <MemberAvatar memberId={id} name={name} size={56} opensCard={false} />
        <View style={styles.names}>
          <Text variant="heading">{name}</Text>
          {roleTitle ? (
            <Text tone="accent" weight="semibold">
              {roleTitle}
            </Text>
          ) : null}
          {owner && (
            <Text variant="small" tone="secondary">
              {t('agents.owner', { name: owner.displayName })}
            </Text>
          )}
          {agent.replyLanguage && (
            <Text variant="small" tone="secondary">
              {t('agents.repliesIn', { language: languageNames[agent.replyLanguage] })}
            </Text>
          )}
          <PresenceDetails memberId={id} />
        </View>
      </View>
      <AgentActivity agentId={id} />
      {paused && <Notice tone="warning" text={t('agents.pausedNotice', { name })} />}
      <View style={styles.buttons}>
        <Button
          icon="chatbubble-outline"
          label={t('agents.message')}
          busy={openDm.isPending}
          onPress={() => openDm.mutate({ params: { id: workspaceId }, body: { memberId: id } })}
          style={styles.button}
        />
        {agent.can.manage && (
          <Button
            variant="secondary"
            icon={paused ? 'play-outline' : 'pause-outline'}
            label={t(paused ? 'agents.resume' : 'agents.pause')}
            onPress={() => onPause(!paused)}
            style={styles.button}
          />
        )}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  names: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
