import { channelApi, type Channel } from '@aiteam/contract/channels';
import { hasCode, patchItems, request, writeCache } from '@/api';
import { FieldError } from '@/components/form';
import { toast } from '@/components/toast';
import { errorText } from '@/i18n/errorText';
import { switchTo } from '@/navigation/navigate';

/** Shows the server's answer everywhere at once, ahead of the refetch that follows it. */
export function storeChannel(channel: Channel): void {
  writeCache(channelApi.get, { params: { id: channel.id } }, channel);
  patchItems(channelApi.list, { id: channel.workspaceId }, (items) => [
    ...items.filter(({ id }) => id !== channel.id),
    channel,
  ]);
}

export function openChannel({ workspaceId, id }: Pick<Channel, 'workspaceId' | 'id'>): void {
  switchTo('Channel', { workspaceId, channelId: id });
}

export function enterChannel(channel: Channel): void {
  storeChannel(channel);
  openChannel(channel);
}

export function joinChannel(id: string): Promise<void> {
  return request(channelApi.join, { params: { id } }).then(enterChannel, toast.failure);
}

export function openDm(workspaceId: string, memberId: string): Promise<void> {
  return request(channelApi.openDm, { params: { id: workspaceId }, body: { memberId } }).then(
    enterChannel,
    toast.failure,
  );
}

/** For a form's `catch`: puts a name that is taken beside the name field. */
export function blameName(error: unknown): never {
  throw hasCode(error, 'name_taken') ? new FieldError('name', errorText(error)) : error;
}
