import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { confirm } from '@/components/confirm';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { MessageLayout } from '@/screens/messages/MessageLayout';
import { MessageText } from '@/screens/messages/MessageText';
import { useConnection } from '@/state/connection';
import {
  conversationOf,
  discardUnsent,
  hasFailed,
  retryUnsent,
  useOutbox,
  type Unsent,
} from '@/state/outbox';
import { useMe } from '@/state/session';
import { radius, size, space } from '@/theme';

interface Props {
  unsent: Unsent;
  createdAt: string;
  grouped: boolean;
}

export function UnsentRow({ unsent, createdAt, grouped }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { text, attachmentIds } = unsent.draft;
  const isOffline = useConnection(({ state }) => state !== 'connected');
  const isHeldBack = useOutbox((outbox) =>
    Object.values(outbox).some(
      (other) => conversationOf(other) === conversationOf(unsent) && hasFailed(other),
    ),
  );
  return (
    <MessageLayout authorId={me.id} authorName={me.displayName} createdAt={createdAt} grouped={grouped}>
      <MessageText text={text} />
      {attachmentIds.length > 0 && (
        <Text tone="secondary">{t('chat.files', { count: attachmentIds.length })}</Text>
      )}
      {hasFailed(unsent) ? (
        <Failure unsent={unsent} />
      ) : (
        (isOffline || isHeldBack || unsent.failures > 0) && (
          <View style={styles.status}>
            <Icon name="time-outline" size={14} />
            <Text variant="caption" tone="secondary">
              {t('chat.waiting')}
            </Text>
          </View>
        )
      )}
    </MessageLayout>
  );
}

function Failure({ unsent }: { unsent: Unsent }): ReactElement {
  const { t } = useTranslation();
  async function discard(): Promise<void> {
    const question = { title: t('chat.discardTitle'), message: t('chat.discardMessage') };
    if (await confirm({ ...question, action: t('common.discard'), destructive: true })) discardUnsent(unsent);
  }

  return (
    <View style={styles.status}>
      <Pressable onPress={() => retryUnsent(unsent)} style={styles.retry}>
        <Text variant="small" weight="semibold" tone="error">
          {t('chat.failed')}
        </Text>
        <Text variant="caption" tone="secondary">
          {unsent.reason}
        </Text>
      </Pressable>
      <IconButton icon="trash-outline" label={t('common.discard')} onPress={() => void discard()} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  retry: { flexShrink: 1, minHeight: size.touch, justifyContent: 'center', borderRadius: radius.md },
});
