import { callApi } from '@aiteam/contract/calls';
import { useEffect, useRef, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAction } from '@/api';
import { Button } from '@/components/Button';
import { MemberRow } from '@/components/MemberRow';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { useMe } from '@/state/session';
import { useWorkspaceId } from '@/state/workspace';
import type { CallSession } from './CallSession';

const LINK_TEXTS = { connecting: 'calls.connecting', failed: 'calls.notConnected' } as const;

interface Props {
  session: CallSession;
  onClose: () => void;
}

/** Who is in the call, the way back to its conversation, and the caller's way to end it. */
export function CallSheet({ session, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const me = useMe();
  const workspaceId = useWorkspaceId();
  const sheet = useRef<SheetHandle>(null);
  const { call, links, isOver } = useStore(session.view);
  const end = useAction(callApi.end);

  useEffect(() => {
    if (isOver) sheet.current?.close();
  }, [isOver]);

  if (!call) return null;
  const openChat = () => navigate('Channel', { workspaceId, channelId: call.channelId });
  return (
    <Sheet
      ref={sheet}
      layout="rows"
      title={t('calls.whoIsIn')}
      onClose={onClose}
      footer={
        <>
          {call.startedBy === me.id && (
            <Button
              variant="danger"
              label={t('calls.end')}
              busy={end.isPending}
              onPress={() => end.mutate({ params: { id: call.id } })}
            />
          )}
          <Button
            variant="secondary"
            label={t('calls.openChat')}
            onPress={() => sheet.current?.close(openChat)}
          />
        </>
      }
    >
      {call.participants.map(({ peerId, memberId, muted }) => {
        const link = links[peerId] ?? 'connected';
        const note = link === 'connected' ? muted && t('calls.muted') : t(LINK_TEXTS[link]);
        return <MemberRow key={peerId} memberId={memberId} detail={note || undefined} />;
      })}
    </Sheet>
  );
}
