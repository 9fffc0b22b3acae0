import { authApi } from '@aiteam/contract/auth';
import { invitePath } from '@aiteam/contract/invites';
import { openURL } from 'expo-linking';
import { queryClient, request } from '@/api';
import { http } from '@/api/request';
import { serverAddress, useChosenServer } from '@/api/server';
import { confirm } from '@/components/confirm';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import { switchTo } from '@/navigation/navigate';
import { canChooseServer } from '@/platform/defaultServer';
import { signOut } from '@/state/account';
import { clearProviderFlow } from './providerFlow';
import { readServerLink, serverName, type ServerLink } from './serverLink';

/** What to say if none of our servers answers at a link's address. The question carries no token. */
export async function faultOfServer({ address }: ServerLink): Promise<string | undefined> {
  const answer = await http.get<unknown>(authApi.options.path, { baseURL: address }).catch(() => undefined);
  if (authApi.options.response.safeParse(answer?.data).success) return undefined;
  return i18n.t('auth.noServerThere', { server: serverName(address) });
}

/** Points the phone app, signed out, at a link's server, and opens what the link leads to. */
export function enterServer({ address, invite, deviceCode }: ServerLink): void {
  useChosenServer.setState({ address });
  queryClient.clear();
  clearProviderFlow();
  if (invite) switchTo('Invite', { token: invite });
  else if (deviceCode) switchTo('DeviceLink', { code: deviceCode });
}

/** The same for a link that has not been checked. It signs out only once the other server has answered. */
export async function moveToServer(link: ServerLink): Promise<void> {
  const fault = await faultOfServer(link);
  if (fault) toast.error(fault);
  else if (await signOut()) enterServer(link);
}

/** The invite link in `text`, if it is another server's. Ours can have two addresses, as it does in a trial. */
export async function foreignInvite(text: string): Promise<ServerLink | undefined> {
  const link = readServerLink(text);
  if (!link?.invite || link.address === serverAddress()) return undefined;
  return link.address === (await request(authApi.options)).address ? undefined : link;
}

export async function offerServer(link: ServerLink): Promise<void> {
  const names = { server: serverName(link.address), current: serverName(serverAddress()) };
  const agreed = await confirm({
    title: i18n.t('auth.otherServerTitle'),
    message: canChooseServer ? i18n.t('auth.otherServerPhone', names) : i18n.t('auth.otherServerWeb', names),
    action: i18n.t('auth.goToServer'),
  });
  if (!agreed) return;
  await (canChooseServer ? moveToServer(link) : openURL(link.address + invitePath(link.invite ?? '')));
}
