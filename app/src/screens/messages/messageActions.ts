import { messageApi, type Message } from '@aiteam/contract/messages';
import { savedApi } from '@aiteam/contract/saved';
import { request } from '@/api';
import { confirm } from '@/components/confirm';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';

async function report(change: Promise<unknown>, success: string): Promise<void> {
  try {
    await change;
    toast.success(success);
  } catch (error) {
    toast.failure(error);
  }
}

export function setSaved({ id }: Message, saved: boolean): Promise<void> {
  const change = request(savedApi.save, { params: { id }, body: { saved } });
  return report(change, i18n.t(saved ? 'saved.added' : 'saved.removed'));
}

export function setPinned({ id }: Message, pinned: boolean): Promise<void> {
  const change = request(messageApi.pin, { params: { id }, body: { pinned } });
  return report(change, i18n.t(pinned ? 'messages.pinAdded' : 'messages.pinRemoved'));
}

export async function deleteMessage({ id }: Message): Promise<void> {
  const agreed = await confirm({
    title: i18n.t('messages.deleteTitle'),
    message: i18n.t('messages.deleteWarning'),
    action: i18n.t('common.delete'),
    destructive: true,
  });
  if (agreed) await report(request(messageApi.delete, { params: { id } }), i18n.t('messages.deleteDone'));
}
