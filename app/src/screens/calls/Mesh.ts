import type { CallSignal, JoinedCall, Participant } from '@aiteam/contract/calls';
import type { Microphone } from '@/platform/webrtcTypes';
import { emit } from '@/state/connection';
import { PeerLink, type LinkState } from './PeerLink';

/** Keeps one link to each of the other participants, and to nobody else. */
export class Mesh {
  private readonly links = new Map<string, PeerLink>();
  /** A signal can arrive before the state that lists its sender. */
  private readonly waiting: CallSignal[] = [];

  constructor(
    private readonly microphone: Microphone,
    private readonly joined: JoinedCall,
    private readonly onState: (peerId: string, state: LinkState) => void,
  ) {}

  linkTo(participants: Participant[]): void {
    const wanted = participants.map(({ peerId }) => peerId).filter((id) => id !== this.joined.peerId);
    for (const [id, link] of this.links) {
      if (wanted.includes(id)) continue;
      link.close();
      this.links.delete(id);
    }
    for (const id of wanted) if (!this.links.has(id)) this.links.set(id, this.openLink(id));
    this.receive(this.waiting.splice(0));
  }

  receive(signals: CallSignal[]): void {
    for (const sent of signals.filter(({ to }) => to === this.joined.peerId)) {
      const link = this.links.get(sent.from);
      if (link) link.receive(sent.signal);
      else this.waiting.push(sent);
    }
  }

  close(): void {
    this.linkTo([]);
  }

  private openLink(to: string): PeerLink {
    const { peerId: from, iceServers } = this.joined;
    const link = new PeerLink(this.microphone.openLine(iceServers), {
      send: (signal) => emit('call.signal', { from, to, signal }),
      onState: (state) => this.onState(to, state),
    });
    if (from < to) link.offer();
    return link;
  }
}
