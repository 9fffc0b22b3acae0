import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Text } from '@/components/Text';
import { MessageLayout } from '@/screens/messages/MessageLayout';
import { MessageText } from '@/screens/messages/MessageText';
import { useReplyDrafts } from './replyDrafts';

/** What agents are writing in a channel, a thread or a task, drawn like the messages that it will become. */
export function StreamedReplies({ placeId }: { placeId: string }): ReactElement {
  const { t } = useTranslation();
  const here = useReplyDrafts(
    useShallow(({ drafts }) => drafts.filter((draft) => draft.placeId === placeId)),
  );
  return (
    <>
      {here.map(({ runId, agentId, text, since }) => (
        <View key={runId} testID="streamed-reply" aria-busy>
          <MessageLayout authorId={agentId} authorName="" createdAt={since}>
            <MessageText text={text} />
            <Text variant="caption" tone="accent">
              {t('runs.writing')}
            </Text>
          </MessageLayout>
        </View>
      ))}
    </>
  );
}
