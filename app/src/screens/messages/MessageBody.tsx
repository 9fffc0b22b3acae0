import type { Message } from '@aiteam/contract/messages';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { Sources } from '@/screens/agentFiles/Sources';
import { MessageAttachments } from '@/screens/attachments/MessageAttachments';
import { space } from '@/theme';
import { MessageText } from './MessageText';
import { Quote } from './Quote';

/** What a message says, and the marks on it. */
export function MessageBody({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const { text, mentionLabels, quotedId, editedAt, pinned, withoutModel } = message;
  if (message.deleted) {
    return (
      <Text variant="message" tone="secondary" style={styles.deleted}>
        {t('messages.deleted')}
      </Text>
    );
  }
  return (
    <>
      {quotedId && <Quote message={message} quotedId={quotedId} />}
      {text !== '' && <MessageText text={text} mentionLabels={mentionLabels} />}
      <MessageAttachments attachments={message.attachments} />
      {message.authorType === 'agent' && (
        <Sources answerId={message.id} place="channel" placeId={message.channelId} />
      )}
      {(withoutModel || pinned || editedAt !== null) && (
        <View style={styles.marks}>
          {withoutModel && <Tag icon="flash-off-outline" label={t('messages.withoutModel')} />}
          {pinned && <Tag icon="pin" tone="warning" label={t('messages.pinned')} />}
          {editedAt && (
            <Text variant="caption" tone="secondary">
              {t('messages.edited')}
            </Text>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  deleted: { fontStyle: 'italic' },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
