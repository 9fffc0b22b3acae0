import type { Channel } from '@aiteam/contract/channels';
import { create } from 'zustand';
import { hasCode } from '@/api';
import { useScreenBar } from '@/components/screenBar';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import { warnBeforeUnload } from '@/platform/unload';
import { WorkspaceContext } from '@/state/workspace';
import { CallBar } from './CallBar';
import { CallSession, type Ending } from './CallSession';
import { explainMicrophone } from './explainMicrophone';

const useMyCall = create<{ channelId?: string; session?: CallSession }>(() => ({}));

/** Whether this device is in the channel's call, or on its way in. */
export const useIsInCall = (channelId: string): boolean => useMyCall((mine) => mine.channelId === channelId);

function explain(ending: Ending): void {
  if (ending === 'denied' || ending === 'missing' || ending === 'unsupported') explainMicrophone(ending);
  else if (ending === 'dropped') toast.error(i18n.t('calls.dropped'));
  else if (ending !== 'left') toast.info(i18n.t(`calls.${ending}`));
}

/** Joins that call or, without one, starts the channel's. A device is in one call at a time. */
export function joinCall(myId: string, { id: channelId, workspaceId }: Channel, callId?: string): void {
  useMyCall.getState().session?.leave();
  const stopWarning = warnBeforeUnload();
  const session = new CallSession(myId, (ending) => {
    stopWarning();
    useMyCall.setState({}, true);
    useScreenBar.setState({ bar: null });
    explain(ending);
  });
  useMyCall.setState({ channelId, session });
  useScreenBar.setState({
    bar: (
      <WorkspaceContext value={workspaceId}>
        <CallBar session={session} channelId={channelId} />
      </WorkspaceContext>
    ),
  });

  session.join({ channelId, callId }).catch((error: unknown) => {
    session.leave();
    if (callId && hasCode(error, 'not_found')) explain('ended');
    else toast.failure(error);
  });
}
