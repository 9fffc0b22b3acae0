import { authApi } from '@aiteam/contract/auth';
import { apiClient, type Api } from '../../../scripts/support/api-client';
import { openSocket, type TestSocket } from './socket';

export type TestUser = ReturnType<TestHost['as']>;

/** A running server, as its users meet it. */
export abstract class TestHost {
  abstract readonly url: string;
  private readonly sockets: TestSocket[] = [];
  private readonly namesGiven = new Map<string, number>();

  get anonymous() {
    return apiClient(this.url);
  }

  /** A new person each time. A name that was already given gets a number. */
  async signIn(wanted = 'Ada') {
    const count = (this.namesGiven.get(wanted) ?? 0) + 1;
    this.namesGiven.set(wanted, count);
    const name = count === 1 ? wanted : `${wanted}${count}`;
    const { token, user } = await this.anonymous(authApi.signInLocally, { body: { displayName: name } });
    return this.as({ id: user.id, name, token });
  }

  /** Someone who is signed in, talking to this server. */
  as({ id, name, token }: { id: string; name: string; token: string }) {
    const api: Api = (endpoint, input) => apiClient(this.url, token)(endpoint, input);
    const connect = async () => {
      const socket = await openSocket(this.url, token);
      this.sockets.push(socket);
      return socket;
    };
    return { id, name, token, api, connect };
  }

  protected closeSockets() {
    for (const socket of this.sockets.splice(0)) socket.raw.close();
  }
}
