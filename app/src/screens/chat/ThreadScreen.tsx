import { threadApi } from '@aiteam/contract/threads';
import { useEffect, useMemo, type ReactElement } from 'react';
import { refresh, useAction, useApi, writeCache } from '@/api';
import { Button } from '@/components/Button';
import { ErrorRow } from '@/components/ErrorRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useTranslation } from '@/i18n/translation';
import type { RouteParams } from '@/navigation/types';
import { useChannelLabel } from '@/screens/messages/useChannelLabel';
import { catchUp } from '@/state/timelines';
import { Conversation } from './Conversation';
import { useChannel } from './useChannel';
import { useMarkThreadRead, useReading } from './useMarkRead';
import { useTimeline, type OpenTimeline } from './useTimeline';

export default function ThreadScreen({ messageId, replyId }: RouteParams['Thread']): ReactElement {
  const { t } = useTranslation();
  const source = useMemo(() => ({ kind: 'thread' as const, id: messageId }), [messageId]);
  const open = useTimeline(source, replyId);
  const root = open.timeline?.root;
  const placeholder = open.error ? (
    <ErrorRow error={open.error} onRetry={() => catchUp(source)} />
  ) : (
    <Skeleton />
  );
  return (
    <Screen
      title={t('nav.thread')}
      subtitle={useChannelLabel(root?.channelId)}
      actions={root && <FollowButton id={root.id} replyCount={root.replyCount} />}
    >
      {root ? <Replies key={root.id} channelId={root.channelId} open={open} /> : placeholder}
    </Screen>
  );
}

function Replies({ channelId, open }: { channelId: string; open: OpenTimeline }): ReactElement {
  const query = useChannel(channelId);
  const { isReading, setFollowing } = useReading(open);
  useMarkThreadRead(open.source.id, open.timeline?.messages.at(-1)?.seq, isReading);
  return (
    <QueryView query={query}>
      {(channel) => <Conversation channel={channel} open={open} onFollowingChange={setFollowing} />}
    </QueryView>
  );
}

function FollowButton({ id, replyCount }: { id: string; replyCount: number }): ReactElement | null {
  const { t } = useTranslation();
  const following = useApi(threadApi.following, { params: { id } }).data?.following;
  const follow = useAction(threadApi.follow, {
    onSuccess: (answer) => writeCache(threadApi.following, { params: { id } }, answer),
  });
  // Replying, or being mentioned in a reply, can start following.
  useEffect(() => void refresh(threadApi.following, { id }), [id, replyCount]);

  if (following === undefined) return null;
  return (
    <Button
      variant="plain"
      label={t(following ? 'chat.unfollow' : 'chat.follow')}
      busy={follow.isPending}
      onPress={() => follow.mutate({ params: { id }, body: { following: !following } })}
    />
  );
}
