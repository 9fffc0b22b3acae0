import { agentApi, type Agent } from '@aiteam/contract/agents';
import type { Channel } from '@aiteam/contract/channels';
import { findMentions } from '@aiteam/contract/markdown';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApi } from '@/api';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { CreditBanner } from '@/screens/credits/CreditBanner';
import { nameKeyOf, useMembers, type MemberProfile } from '@/state/members';
import { space } from '@/theme';

interface Props {
  channel: Channel;
  /** What is being typed. */
  text: string;
}

const isIn = (channel: Channel, { id, canReadChannelIds }: Agent): boolean =>
  channel.kind === 'dm' ? !!channel.memberIds?.includes(id) : canReadChannelIds.includes(channel.id);

function obstacleTo(agent: Agent, channel: Channel): 'noAccess' | 'paused' | 'readOnly' | undefined {
  if (!isIn(channel, agent)) return 'noAccess';
  if (agent.paused) return 'paused';
  return channel.kind === 'dm' || agent.canPostChannelIds.includes(channel.id) ? undefined : 'readOnly';
}

function Notices({ channel, text, members }: Props & { members: MemberProfile[] }): ReactElement {
  const { t } = useTranslation();
  const agents = useApi(agentApi.list, { params: { id: channel.workspaceId } }).data?.items ?? [];
  const settled = useDeferredValue(text);
  const mayMention = /[@＠]/.test(settled);
  const idsByName = useMemo(
    () => new Map(mayMention ? members.map((member) => [nameKeyOf(member), member.memberId]) : []),
    [members, mayMention],
  );
  const mentions = useMemo(
    () => (idsByName.size > 0 ? findMentions(settled, idsByName) : []),
    [settled, idsByName],
  );
  const isAddressed = (agent: Agent): boolean =>
    mentions.some(({ memberId }) => memberId === agent.id) || (channel.kind === 'dm' && isIn(channel, agent));

  return (
    <View aria-live="polite">
      {agents.some((agent) => isIn(channel, agent)) && <CreditBanner workspaceId={channel.workspaceId} />}
      {agents.filter(isAddressed).map((agent) => {
        const obstacle = obstacleTo(agent, channel);
        return (
          obstacle && (
            <View key={agent.id} style={styles.line}>
              <Icon
                name={obstacle === 'paused' ? 'pause-circle-outline' : 'lock-closed-outline'}
                tone="warning"
                size={16}
              />
              <Text variant="small" tone="secondary" style={styles.text}>
                {t(`runs.composer.${obstacle}`, { name: agent.name })}
              </Text>
            </View>
          )
        );
      })}
    </View>
  );
}

/** Above the composer: why an agent will not answer, said before the message is sent. */
export function AgentNotices(props: Props): ReactElement | null {
  const members = useMembers().data;
  return members?.some(({ memberType }) => memberType === 'agent') ? (
    <Notices {...props} members={members} />
  ) : null;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
  text: { flex: 1 },
});
