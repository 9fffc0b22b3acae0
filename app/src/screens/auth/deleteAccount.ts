import { userApi } from '@aiteam/contract/users';
import { hasCode, request } from '@/api';
import { confirm } from '@/components/confirm';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import { accountOf, forget } from '@/state/account';
import { useSession } from '@/state/session';

export async function deleteAccount(): Promise<void> {
  const { session } = useSession.getState();
  const question = {
    title: i18n.t('account.deleteTitle'),
    message: i18n.t('account.deleteMessage'),
    action: i18n.t('account.delete'),
    destructive: true,
  };
  if (!session || !(await confirm(question))) return;
  // Read now, since the server closes the socket, which can sign out before the answer comes.
  const account = accountOf(session);
  try {
    await request(userApi.delete);
  } catch (error) {
    if (!hasCode(error, 'last_admin')) return toast.failure(error);
    return toast.error(i18n.t('account.deleteLastAdmin', { workspace: String(error.details.workspaceName) }));
  }
  await forget(account);
  toast.success(i18n.t('account.deleted'));
}
