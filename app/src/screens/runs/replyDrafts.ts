import type { ReplyDraft } from '@aiteam/contract/runs';
import { create } from 'zustand';
import type { AccountService } from '@/state/account';
import { onServerEvent, useConnection } from '@/state/connection';

export type ShownDraft = ReplyDraft & { text: string; since: string };

/** The replies that agents are writing now. */
export const useReplyDrafts = create<{ drafts: ShownDraft[] }>(() => ({ drafts: [] }));

export const isStreamingIn = (placeId: string): boolean =>
  useReplyDrafts.getState().drafts.some((draft) => draft.placeId === placeId);

function change(apply: (drafts: ShownDraft[]) => ShownDraft[]): void {
  useReplyDrafts.setState(({ drafts }) => ({ drafts: apply(drafts) }));
}

export const replyDrafts: AccountService = {
  start() {
    // A run that is stopped in one server process can send a few more pieces from another.
    const ended = new Set<string>();

    function receive({ text, ...draft }: ReplyDraft): void {
      const isIt = ({ runId }: ShownDraft): boolean => runId === draft.runId;
      const isShown = useReplyDrafts.getState().drafts.some(isIt);
      if (text === null) ended.add(draft.runId);
      if (isShown)
        change((all) => all.flatMap((each) => (!isIt(each) ? [each] : text ? [{ ...each, text }] : [])));
      else if (text && !ended.has(draft.runId))
        change((all) => [...all, { ...draft, text, since: new Date().toISOString() }]);
    }

    const clear = (): void => change(() => []);
    const stops = [
      onServerEvent('run.draft', (drafts) => drafts.forEach(receive)),
      onServerEvent('message.new', (messages) => {
        const hasLanded = ({ runId, agentId }: ShownDraft): boolean =>
          messages.some(({ authorId, clientId }) => authorId === agentId && clientId.startsWith(runId));
        if (useReplyDrafts.getState().drafts.some(hasLanded))
          change((all) => all.filter((each) => !hasLanded(each)));
      }),
      // The end of a run could be missed meanwhile, and one that goes on sends its whole text again.
      useConnection.subscribe(clear),
      clear,
    ];
    return () => stops.forEach((stop) => stop());
  },
};
