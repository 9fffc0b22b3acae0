import { agentApi, type Agent } from '@aiteam/contract/agents';
import { grantOf } from '@aiteam/contract/permissions';
import type { MissingPermission } from '@aiteam/contract/runs';
import type { ReactElement } from 'react';
import { useAction, useApi } from '@/api';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/i18n/translation';
import { rememberAgent } from '@/screens/agents/saveAgent';
import { useChannelLabel } from '@/screens/messages/useChannelLabel';
import { useMe } from '@/state/session';
import { grantChannel } from './grantChannel';

function holds(agent: Agent, missing: MissingPermission): boolean {
  if ('channelId' in missing) return ['post', missing.permission].includes(grantOf(agent, missing.channelId));
  return missing.permission === 'claim' ? agent.canClaimTasks : agent.canUseComputer;
}

/** Names the permission that a refusal lacked, with a button for those who may grant it. */
export function GrantOffer({
  agentId,
  missing,
}: {
  agentId: string;
  missing: MissingPermission;
}): ReactElement | null {
  const { t } = useTranslation();
  const me = useMe();
  const params = { id: agentId };
  const agent = useApi(agentApi.get, { params }).data;
  const channel = useChannelLabel('channelId' in missing ? missing.channelId : undefined);
  const update = useAction(agentApi.update, { onSuccess: rememberAgent });
  if (!agent || ('channelId' in missing && !channel)) return null;

  const values = { channel: channel ?? '' };
  if (holds(agent, missing))
    return <Notice tone="success" text={t(`permissions.granted.${missing.permission}`, values)} />;

  const onPress = (): void => {
    if ('channelId' in missing) return void grantChannel(agent, missing.channelId, missing.permission);
    update.mutate({
      params,
      body: missing.permission === 'claim' ? { canClaimTasks: true } : { canUseComputer: true },
    });
  };
  // A computer is lent by its owner alone, who first has to pick one.
  const mayGrant =
    missing.permission === 'computer'
      ? agent.ownerId === me.id && agent.computerId !== null
      : agent.can.manage;
  return (
    <Notice
      tone="warning"
      text={t(`permissions.needs.${missing.permission}`, values)}
      action={mayGrant ? { label: t('permissions.grant'), busy: update.isPending, onPress } : undefined}
    />
  );
}
