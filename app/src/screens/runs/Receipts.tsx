import type { Message } from '@aiteam/contract/messages';
import { runApi, type Run } from '@aiteam/contract/runs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApi } from '@/api';
import { space } from '@/theme';
import { ConnectModelLink } from './ConnectModel';
import { Receipt } from './Receipt';
import { StreamedReplies } from './StreamedReplies';

/** Each agent's latest run, from a list that is newest first. */
const latestPerAgent = (runs: Run[]): Run[] => [
  ...new Map([...runs].reverse().map((run) => [run.agentId, run])).values(),
];

function ReceiptList({ runs }: { runs: Run[] | undefined }): ReactElement {
  return (
    <>
      {runs?.map((run) => (
        <Receipt key={run.id} run={run} opensLog />
      ))}
    </>
  );
}

/** What the agents that a message addressed did about it. A channel's rows share one request. */
export function MessageReceipts({
  message,
}: {
  message: Pick<Message, 'id' | 'channelId' | 'withoutModel'>;
}): ReactElement {
  const { data } = useApi(runApi.channelReceipts, {
    params: { id: message.channelId },
    // Rows mount as the list scrolls, which is no reason to ask again.
    staleTime: Infinity,
    select: ({ items }) => latestPerAgent(items.filter(({ messageId }) => messageId === message.id)),
  });
  return (
    <>
      {message.withoutModel && <ConnectModelLink />}
      <ReceiptList runs={data} />
    </>
  );
}

export function TaskReceipts({ taskId }: { taskId: string }): ReactElement {
  const { data } = useApi(runApi.taskReceipts, {
    params: { id: taskId },
    select: ({ items }) => latestPerAgent(items),
  });
  return (
    <>
      <ReceiptList runs={data} />
      {data?.some(({ state }) => state === 'working') && (
        <View style={styles.flush}>
          <StreamedReplies placeId={taskId} />
        </View>
      )}
    </>
  );
}

// A message row brings its own margins.
const styles = StyleSheet.create({ flush: { marginHorizontal: -space.lg } });
