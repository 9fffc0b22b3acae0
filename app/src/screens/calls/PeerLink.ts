import type { Signal } from '@aiteam/contract/calls';
import type { AudioLine } from '@/platform/webrtcTypes';

export type LinkState = 'connecting' | 'connected' | 'failed';

/** WebRTC never gives up when a signal is lost, or when it finds no address to try. */
const CONNECT_WITHIN_MS = 20_000;

interface Owner {
  send(signal: Signal): Promise<unknown>;
  onState(state: LinkState): void;
}

/** The audio between this device and one other participant. */
export class PeerLink {
  private readonly hasDescription: Promise<void>;
  private onDescription = (): void => {};
  private deadline: ReturnType<typeof setTimeout> | undefined;
  private closed = false;

  constructor(
    private readonly line: AudioLine,
    private readonly owner: Owner,
  ) {
    this.hasDescription = new Promise((resolve) => (this.onDescription = resolve));
    const { connection } = line;
    connection.addEventListener('connectionstatechange', () => {
      const state = connection.connectionState;
      this.report(state === 'connected' || state === 'failed' ? state : 'connecting');
    });
    connection.addEventListener('icecandidate', ({ candidate: found }) => {
      if (!found?.candidate) return;
      const { candidate, sdpMid = null, sdpMLineIndex = null } = found;
      void Promise.allSettled([owner.send({ type: 'candidate', candidate, sdpMid, sdpMLineIndex })]);
    });
    this.report('connecting');
  }

  offer(): void {
    this.describe('offer').catch(() => this.report('failed'));
  }

  receive(signal: Signal): void {
    if (signal.type !== 'candidate') {
      this.accept(signal).catch(() => this.report('failed'));
      return;
    }
    // A candidate can overtake its description. One that is unusable leaves the others to try.
    void Promise.allSettled([this.hasDescription.then(() => this.line.connection.addIceCandidate(signal))]);
  }

  close(): void {
    this.closed = true;
    clearTimeout(this.deadline);
    this.line.close();
  }

  private async accept(description: Exclude<Signal, { type: 'candidate' }>): Promise<void> {
    await this.line.connection.setRemoteDescription(description);
    this.onDescription();
    if (description.type === 'offer') await this.describe('answer');
  }

  private async describe(type: 'offer' | 'answer'): Promise<void> {
    const { connection } = this.line;
    await connection.setLocalDescription();
    if (connection.localDescription) await this.owner.send({ type, sdp: connection.localDescription.sdp });
  }

  private report(state: LinkState): void {
    if (this.closed) return;
    clearTimeout(this.deadline);
    if (state === 'connecting') this.deadline = setTimeout(() => this.report('failed'), CONNECT_WITHIN_MS);
    this.owner.onState(state);
  }
}
