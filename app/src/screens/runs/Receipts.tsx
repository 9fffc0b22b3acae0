import type { Message } from '@aiteam/contract/messages';
import { runApi, type Run } from '@aiteam/contract/runs';
import type { ReactElement } from 'react';
import { useApi } from '@/api';
import { Receipt } from './Receipt';

/** Each agent's latest run, from a list that is newest first. */
const latestPerAgent = (runs: Run[]): Run[] => [
  ...new Map([...runs].reverse().map((run) => [run.agentId, run])).values(),
];

function ReceiptList({ runs }: { runs: Run[] | undefined }): ReactElement {
  return (
    <>
      {runs?.map((run) => (
        <Receipt key={run.id} run={run} />
      ))}
    </>
  );
}

/** What the agents that a message addressed did about it. A channel's rows share one request. */
export function MessageReceipts({ message }: { message: Pick<Message, 'id' | 'channelId'> }): ReactElement {
  const { data } = useApi(runApi.channelReceipts, {
    params: { id: message.channelId },
    // Rows mount as the list scrolls, which is no reason to ask again.
    staleTime: Infinity,
    select: ({ items }) => latestPerAgent(items.filter(({ messageId }) => messageId === message.id)),
  });
  return <ReceiptList runs={data} />;
}

export function TaskReceipts({ taskId }: { taskId: string }): ReactElement {
  const { data } = useApi(runApi.taskReceipts, {
    params: { id: taskId },
    select: ({ items }) => latestPerAgent(items),
  });
  return <ReceiptList runs={data} />;
}
