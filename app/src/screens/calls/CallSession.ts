import type { Call, CallJoin, JoinedCall } from '@aiteam/contract/calls';
import { createStore } from 'zustand';
import { openMicrophone } from '@/platform/webrtc';
import type { Microphone, MicrophoneFault } from '@/platform/webrtcTypes';
import { emit, emitAndForget, onServerEvent, useConnection } from '@/state/connection';
import { Mesh } from './Mesh';
import type { LinkState } from './PeerLink';

export type Ending = 'left' | 'ended' | 'moved' | 'removed' | 'dropped' | MicrophoneFault;

export interface CallView {
  /** Absent until the server has let us in. */
  call?: Call;
  muted: boolean;
  /** By the other participants' peer ids. */
  links: Record<string, LinkState>;
  isOver: boolean;
}

/** One stay in a call, from asking for the microphone to giving it back. */
export class CallSession {
  readonly view = createStore<CallView>(() => ({ muted: false, links: {}, isOver: false }));
  private readonly stops: (() => void)[] = [];
  /** Events can overtake the answer to our own joining. */
  private readonly early: (() => void)[] = [];
  private microphone?: Microphone;
  private inside?: { peerId: string; mesh: Mesh };
  private lastMute: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly myId: string,
    private readonly onEnd: (ending: Ending) => void,
  ) {}

  /** Rejects when the server refuses. The caller then leaves. */
  async join(request: CallJoin): Promise<void> {
    this.stops.push(
      useConnection.subscribe(({ state }) => {
        if (state !== 'connected') this.end(state === 'closed' ? 'left' : 'dropped');
      }),
      onServerEvent('call.state', (calls) =>
        this.onceInside(() => calls.forEach((call) => this.apply(call))),
      ),
      onServerEvent('call.signal', (signals) => this.onceInside(() => this.inside?.mesh.receive(signals))),
    );

    const microphone = await openMicrophone();
    if (typeof microphone === 'string') return this.end(microphone);
    if (this.isOver) return microphone.close();
    this.microphone = microphone;

    const joined = await emit('call.join', request);
    if (this.isOver) emitAndForget('call.leave', { peerId: joined.peerId });
    else this.enter(microphone, joined);
  }

  setMuted(muted: boolean): void {
    this.view.setState({ muted });
    this.microphone?.setMuted(muted);
    if (!this.inside) return;
    const { peerId } = this.inside;
    // One at a time, so that the others end on the last.
    this.lastMute = Promise.allSettled([this.lastMute.then(() => emit('call.mute', { peerId, muted }))]);
  }

  leave(): void {
    this.end('left');
  }

  private get isOver(): boolean {
    return this.view.getState().isOver;
  }

  private enter(microphone: Microphone, joined: JoinedCall): void {
    const mesh = new Mesh(microphone, joined, (peerId, state) =>
      this.view.setState(({ links }) => ({ links: { ...links, [peerId]: state } })),
    );
    this.inside = { peerId: joined.peerId, mesh };
    if (this.view.getState().muted) this.setMuted(true);
    this.view.setState({ call: joined.call });
    mesh.linkTo(joined.call.participants);
    for (const handle of this.early.splice(0)) handle();
  }

  private onceInside(handle: () => void): void {
    if (this.inside) handle();
    else this.early.push(handle);
  }

  private apply(call: Call): void {
    const known = this.view.getState().call;
    if (!this.inside || call.id !== known?.id || call.version <= known.version) return;
    const mine = call.participants.find(({ memberId }) => memberId === this.myId);
    if (!mine) return this.end(call.participants.length === 0 ? 'ended' : 'removed');
    if (mine.peerId !== this.inside.peerId) return this.end('moved');
    this.view.setState({ call });
    this.inside.mesh.linkTo(call.participants);
  }

  private end(ending: Ending): void {
    if (this.isOver) return;
    this.view.setState({ isOver: true });
    for (const stop of this.stops) stop();
    if (this.inside && ending === 'left') emitAndForget('call.leave', { peerId: this.inside.peerId });
    this.inside?.mesh.close();
    this.microphone?.close();
    this.inside = this.microphone = undefined;
    this.onEnd(ending);
  }
}
