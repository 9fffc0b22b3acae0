import type { Agent } from '@aiteam/contract/agents';
import type { Channel } from '@aiteam/contract/channels';
import { ChannelGrant, grantOf } from '@aiteam/contract/permissions';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ListRow';
import { pickOption } from '@/components/pickers';
import { SectionCard } from '@/components/SectionCard';
import { useTranslation } from '@/i18n/translation';
import { grantChannel } from './grantChannel';
import { channelIcon } from './useNamedChannels';

/** With more channels than this, those without access move into a picker that can be searched. */
const MOST_LISTED = 8;

export function ChannelGrants({ agent, channels }: { agent: Agent; channels: Channel[] }): ReactElement {
  const { t } = useTranslation();
  const hasAccess = ({ id }: Channel): boolean => grantOf(agent, id) !== 'none';
  const offered = channels.filter((channel) => !channel.archived || hasAccess(channel));
  const isShort = offered.length <= MOST_LISTED;
  const others = isShort ? [] : offered.filter((channel) => !hasAccess(channel));

  async function chooseGrant({ id, name }: Channel): Promise<void> {
    const grant = await pickOption({
      title: t('permissions.accessTo', { channel: `#${name}` }),
      options: ChannelGrant.options.map((value) => ({
        value,
        label: t(`permissions.${value}`),
        description: t(`permissions.grantHint.${value}`),
      })),
      selected: grantOf(agent, id),
    });
    if (grant) await grantChannel(agent, id, grant);
  }

  async function chooseChannel(): Promise<void> {
    const channel = await pickOption({
      title: t('permissions.addChannel'),
      options: others.map((value) => ({ value, label: value.name, icon: channelIcon(value) })),
    });
    if (channel) await chooseGrant(channel);
  }

  return (
    <SectionCard title={t('permissions.channels')} footer={t('permissions.channelsHint')}>
      {(isShort ? offered : offered.filter(hasAccess)).map((channel) => (
        <ListRow
          key={channel.id}
          chevron
          testID={`access-${channel.name}`}
          icon={channelIcon(channel)}
          title={channel.name}
          detail={t(`permissions.${grantOf(agent, channel.id)}`)}
          onPress={() => chooseGrant(channel)}
        />
      ))}
      {others.length > 0 && (
        <ListRow icon="add" tone="accent" title={t('permissions.addChannel')} onPress={chooseChannel} />
      )}
    </SectionCard>
  );
}
