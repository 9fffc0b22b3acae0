import type { IceServer } from '@aiteam/contract/calls';

interface Description {
  type: 'offer' | 'answer';
  sdp: string;
}

interface Candidate {
  candidate: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

/** What we use of `RTCPeerConnection`, which browsers and react-native-webrtc both have. */
export interface PeerConnection {
  readonly connectionState: string;
  readonly localDescription: { sdp: string } | null;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(type: 'icecandidate', listener: (event: { candidate: Candidate | null }) => void): void;
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: Description): Promise<void>;
  addIceCandidate(candidate: Candidate): Promise<void>;
}

/** A connection that sends the microphone and plays what it receives. */
export interface AudioLine {
  connection: PeerConnection;
  close(): void;
}

export interface Microphone {
  setMuted(muted: boolean): void;
  openLine(iceServers: IceServer[]): AudioLine;
  close(): void;
}

export type MicrophoneFault = 'denied' | 'missing' | 'unsupported';
