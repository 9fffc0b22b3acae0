import { runApi } from '@aiteam/contract/runs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useAction } from '@/api';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { MessageLayout } from '@/screens/messages/MessageLayout';
import { MessageText } from '@/screens/messages/MessageText';
import { useReplyDrafts } from './replyDrafts';

/** A long reply pushes its receipt out of sight, and an unaddressed run has none, so Stop is here too. */
function Progress({ runId }: { runId: string }): ReactElement {
  const { t } = useTranslation();
  const stop = useAction(runApi.stop);
  return (
    <View style={styles.progress}>
      <Text variant="small" tone="secondary">
        {t('runs.writing')}
      </Text>
      <Button
        variant="plain"
        label={t('runs.stop')}
        busy={stop.isPending}
        onPress={() => stop.mutate({ params: { id: runId } })}
      />
    </View>
  );
}

/** What agents are writing in a channel, a thread or a task, drawn like the messages that it will become. */
export function StreamedReplies({ placeId }: { placeId: string }): ReactElement {
  const here = useReplyDrafts(
    useShallow(({ drafts }) => drafts.filter((draft) => draft.placeId === placeId)),
  );
  return (
    <>
      {here.map(({ runId, agentId, text, since }) => (
        <View key={runId} testID="streamed-reply" aria-busy>
          <MessageLayout authorId={agentId} authorName="" createdAt={since}>
            <MessageText text={text} />
            <Progress runId={runId} />
          </MessageLayout>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ progress: { flexDirection: 'row', alignItems: 'center' } });
