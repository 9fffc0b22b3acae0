import { channelApi, type Channel } from '@aiteam/contract/channels';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction, writeCache } from '@/api';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/i18n/translation';
import { space } from '@/theme';

/** Shows the composer to those who can post, and tells the rest why they cannot. */
export function PostingGate({ channel, children }: { channel: Channel; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const params = { id: channel.id };
  const join = useAction(channelApi.join, {
    onSuccess: (joined) => writeCache(channelApi.get, { params }, joined),
  });
  if (channel.can.post && !channel.can.join) return <>{children}</>;
  return (
    <View style={styles.bar}>
      {channel.can.join ? (
        <Notice
          text={t('chat.notJoined', { name: channel.name })}
          action={{ label: t('chat.join'), onPress: () => join.mutate({ params }), busy: join.isPending }}
        />
      ) : (
        <Notice text={t(channel.archived ? 'chat.archived' : 'chat.readOnly')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: space.md, paddingBottom: space.md } });
