import type { Session } from '@aiteam/contract/auth';
import type { User } from '@aiteam/contract/users';
import { createContext, useContext } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSecretChanged, secretStorage } from '@/platform/secrets';

interface SessionState {
  /** `server` issued the token. The two are stored as one, so that they cannot come apart. */
  session: (Session & { server?: string }) | null;
}

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ session: null }), {
    name: 'session',
    storage: createJSONStorage(() => secretStorage),
    skipHydration: true,
  }),
);

// Signing in or out in one browser tab does so in all of them.
onSecretChanged('session', () => void useSession.persist.rehydrate());

/** Set around everything that needs an account, so that it never renders without one while signing out. */
export const MeContext = createContext<User | null>(null);

export function useMe(): User {
  const user = useContext(MeContext);
  if (!user) throw new Error('useMe needs a signed-in user');
  return user;
}

export function updateMe(user: User): void {
  const { session } = useSession.getState();
  if (session?.user.id === user.id) useSession.setState({ session: { ...session, user } });
}
