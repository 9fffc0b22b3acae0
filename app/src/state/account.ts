import { authApi, type Session } from '@aiteam/contract/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { request } from '@/api/request';
import { serverAddress } from '@/api/server';
import { confirm } from '@/components/confirm';
import { i18n } from '@/i18n';
import { useSession } from './session';

export interface Account {
  userId: string;
  token: string;
  /** An AsyncStorage key of this account on this server. Signing out deletes it; an expired session does not. */
  storageKey: (name: string) => string;
}

/** Something that runs for as long as one account is signed in. They are listed in `accountServices.ts`. */
export interface AccountService {
  /** Subscribes to what it needs, and returns what stops it and empties its stores. */
  start: (account: Account) => () => void;
  /** Reads what it stored. At launch, the first screen waits for this. */
  restore?: (account: Account) => Promise<void>;
  /** A translated sentence about what signing out now would lose. */
  signOutWarning?: () => string | undefined;
}

const SIGN_OUT_WAIT_MS = 3000;

let services: AccountService[] = [];

export function accountOf({ token, user }: Session): Account {
  const prefix = `account:${serverAddress()}:${user.id}:`;
  return { userId: user.id, token, storageKey: (name) => prefix + name };
}

/** Keeps these services running for whoever is signed in. Resolves to what stops that. */
export async function runAccountServices(list: AccountService[]): Promise<() => void> {
  services = list;
  let stops: (() => void)[] = [];

  async function switchTo(session: Session | null): Promise<void> {
    for (const stop of stops.splice(0).reverse()) stop();
    if (!session) return;
    const account = accountOf(session);
    stops = services.map((service) => service.start(account));
    await Promise.allSettled(services.map(async (service) => service.restore?.(account)));
  }

  const unsubscribe = useSession.subscribe(({ session }, previous) => {
    if (session?.token !== previous.session?.token) void switchTo(session);
  });
  await switchTo(useSession.getState().session);
  return () => {
    unsubscribe();
    void switchTo(null);
  };
}

export function signIn(session: Session, server = serverAddress()): void {
  useSession.setState({ session: { ...session, server } });
}

/** Signs out on this device only, and deletes what the account stored on it. */
export async function forget(account: Account): Promise<void> {
  useSession.setState({ session: null });
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(account.storageKey(''))));
}

/** Signs out, after asking if anything would be lost. Resolves to whether it did. */
export async function signOut(): Promise<boolean> {
  const { session } = useSession.getState();
  if (!session) return true;
  const message = services.flatMap((service) => service.signOutWarning?.() ?? []).join('\n\n');
  const question = {
    title: i18n.t('auth.signOutTitle'),
    message,
    action: i18n.t('auth.signOut'),
    destructive: true,
  };
  if (message && !(await confirm(question))) return false;

  // Read now, since the closing socket can end the session before the answer comes.
  const account = accountOf(session);
  // An unreachable server must not keep anyone signed in.
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), SIGN_OUT_WAIT_MS);
  await Promise.allSettled([request(authApi.signOut, { signal: patience.signal })]);
  clearTimeout(timer);
  await forget(account);
  return true;
}
