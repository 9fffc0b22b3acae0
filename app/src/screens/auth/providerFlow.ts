import { authApi } from '@aiteam/contract/auth';
import type { ResponseOf } from '@aiteam/contract/endpoint';
import type { Provider } from '@aiteam/contract/users';
import { create } from 'zustand';
import { ApiError, hasCode, request } from '@/api';
import { serverAddress } from '@/api/server';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import { errorText } from '@/i18n/errorText';
import { secretStorage } from '@/platform/secrets';
import { onIncomingLink, reserveSignInWindow, returnUrl } from '@/platform/signInWindow';
import { signIn } from '@/state/account';
import { usePreferences } from '@/state/preferences';
import { updateMe, useSession } from '@/state/session';
import { providerNames } from './providerNames';

/** Kept on the device, since the answer may reach a fresh start of the app. */
interface Attempt {
  provider: Provider;
  state: string;
  secret: string;
  server: string;
  /** The local account that the provider is for. Without one, it is a sign-in. */
  userId?: string;
}

const ATTEMPT_KEY = 'sign-in-attempt';

export const useProviderFlow = create<{ busy?: Provider; failed?: { provider: Provider; text: string } }>(
  () => ({}),
);

export const clearProviderFlow = (): void => useProviderFlow.setState({}, true);

/** No provider sends people back to an unencrypted address on a local network, which is what a trial has. */
export const usableProviders = ({
  providers,
  local,
  trial,
}: ResponseOf<typeof authApi.options>): Provider[] => (trial && !local ? [] : providers);

const currentUserId = (): string | undefined => useSession.getState().session?.user.id;

// A failure belongs to the screen that it happened on: sign-in, or one account's settings.
useSession.subscribe(({ session }, previous) => {
  if (session?.token !== previous.session?.token) clearProviderFlow();
});

async function showProgress(provider: Provider, work: () => Promise<void>): Promise<void> {
  useProviderFlow.setState({ busy: provider }, true);
  try {
    await work();
    useProviderFlow.setState({ busy: undefined });
  } catch (error) {
    const failed = hasCode(error, 'cancelled') ? undefined : { provider, text: errorText(error) };
    useProviderFlow.setState({ failed }, true);
  }
}

async function handIn({ provider, state, secret, server, userId }: Attempt, answer: URLSearchParams) {
  const idToken = answer.get('id_token');
  if (!idToken) {
    const error = answer.get('error');
    throw new ApiError(error === 'cancelled' || error === 'sign_in_refused' ? error : 'provider_failed');
  }
  const params = { provider };
  const body = { idToken, state, secret };
  if (userId) {
    updateMe(await request(authApi.attachProvider, { params, body }));
    toast.success(i18n.t('account.attached', { provider: providerNames[provider] }));
  } else {
    const locale = usePreferences.getState().language;
    signIn(await request(authApi.signInWithProvider, { params, body: { ...body, locale } }), server);
  }
}

async function finish(url: string): Promise<void> {
  const answer = new URLSearchParams(url.split('#')[1]);
  const attempt = JSON.parse((await secretStorage.getItem(ATTEMPT_KEY)) ?? 'null') as Attempt | null;
  if (attempt?.state !== answer.get('state')) return;
  await secretStorage.removeItem(ATTEMPT_KEY);
  if (attempt.server !== serverAddress() || attempt.userId !== currentUserId()) return;
  await showProgress(attempt.provider, () => handIn(attempt, answer));
}

let latest: { url: string; finished: Promise<void> } | undefined;

/** Android delivers an answer twice: to the sign-in window, and as a link. */
function finishOnce(url: string): Promise<void> {
  if (latest?.url !== url) latest = { url, finished: finish(url) };
  return latest.finished;
}

/** Signs in with a provider, or attaches it to the account that is signed in. Call it during a press. */
export async function continueWith(provider: Provider): Promise<void> {
  const signInWindow = reserveSignInWindow();
  if (!signInWindow) {
    return useProviderFlow.setState({ failed: { provider, text: i18n.t('auth.popupBlocked') } }, true);
  }
  const owner = { server: serverAddress(), userId: currentUserId() };
  await showProgress(provider, async () => {
    const started = request(authApi.start, { params: { provider }, body: { returnUrl } });
    const { url, state, secret } = await started.catch((error: unknown) => {
      signInWindow.release();
      throw error;
    });
    const attempt: Attempt = { ...owner, provider, state, secret };
    await secretStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
    const result = await signInWindow.show(url);
    if (result.type === 'success') await finishOnce(result.url);
  });
}

export const finishReturningSignIns = (): (() => void) =>
  onIncomingLink((url) => {
    if (url.startsWith(`${returnUrl}#`)) void finishOnce(url);
  });
