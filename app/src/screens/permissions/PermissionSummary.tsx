import type { Agent } from '@aiteam/contract/agents';
import type { Channel } from '@aiteam/contract/channels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/format';
import { space } from '@/theme';
import { grantOf, type Grant } from './grants';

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
  const { list } = useFormat();
  const namesWith = (grant: Grant): string =>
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
      <Sentence
        icon="checkbox-outline"
        text={t(`permissions.summary.${agent.canClaimTasks ? 'claims' : 'neverClaims'}`)}
      />
      <Sentence
        icon="at-outline"
        text={t(`permissions.summary.${agent.onlyWhenAddressed ? 'waits' : 'joinsIn'}`)}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({ sentence: { flexDirection: 'row', gap: space.md }, text: { flex: 1 } });
