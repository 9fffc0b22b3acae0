import type { Agent } from '@aiteam/contract/agents';
import type { Channel } from '@aiteam/contract/channels';
import { grantOf, type ChannelGrant } from '@aiteam/contract/permissions';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { space } from '@/theme';

function Sentence({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.sentence}>
      <Icon name={icon} />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

/** What an agent can see and do, in plain words. */
export function PermissionSummary({ agent, channels }: { agent: Agent; channels: Channel[] }): ReactElement {
  const { t } = useTranslation();
  const { list, number } = useFormat();
  const namesWith = (grant: ChannelGrant): string =>
    list(channels.filter(({ id }) => grantOf(agent, id) === grant).map(({ name }) => `#${name}`));
  const [posts, reads] = [namesWith('post'), namesWith('read')];
  return (
    <SectionCard padded title={t('permissions.title')}>
      {posts ? (
        <Sentence icon="chatbubbles-outline" text={t('permissions.summary.posts', { channels: posts })} />
      ) : null}
      {reads ? (
        <Sentence icon="eye-outline" text={t('permissions.summary.reads', { channels: reads })} />
      ) : null}
      {!posts && !reads && <Sentence icon="eye-off-outline" text={t('permissions.summary.noChannels')} />}
      <Sentence icon="mail-outline" text={t('permissions.summary.directMessages')} />
      <Sentence icon="lock-closed-outline" text={t('permissions.summary.private')} />
      <Sentence
        icon="checkbox-outline"
        text={t(`permissions.summary.${agent.canClaimTasks ? 'claims' : 'neverClaims'}`)}
      />
      <Sentence
        icon="at-outline"
        text={t(`permissions.summary.${agent.onlyWhenAddressed ? 'waits' : 'joinsIn'}`)}
      />
      <Sentence
        icon="desktop-outline"
        text={t(
          `permissions.summary.${agent.canUseComputer && agent.computerId ? 'computer' : 'noComputer'}`,
        )}
      />
      {agent.dailyCreditCap !== null && (
        <Sentence
          icon="wallet-outline"
          text={t('permissions.summary.cap', { number: number(agent.dailyCreditCap) })}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ sentence: { flexDirection: 'row', gap: space.md }, text: { flex: 1 } });
