import { Dimensions } from 'react-native';
import { runAccountServices, signIn, type AccountService } from '@/state/account';
import { connection } from '@/state/connection';
import { freshness } from '@/state/freshness';
import { memberDirectory } from '@/state/members';
import { useCurrentWorkspace } from '@/state/workspace';
import { fakeSocket } from './fakeSocket';
import { me, workspace } from './fixtures';

let stop;

export function setWindowWidth(width: number) {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale: 1 } });
}

export function stopServices() {
  stop?.();
  stop = undefined;
}

/** Signs `me` in to `workspace` and connects, with these services running beside the basic ones. */
export async function startServices(services: AccountService[] = []) {
  stopServices();
  signIn({ token: 'test-token', user: me });
  useCurrentWorkspace.setState({ id: workspace.id });
  stop = await runAccountServices([freshness, memberDirectory, ...services, connection]);
  fakeSocket.connect();
}
