import { Linking, NativeModules } from 'react-native';
import type { Microphone, MicrophoneFault } from './webrtcTypes';

/** Asks for the microphone. */
export async function openMicrophone(): Promise<Microphone | MicrophoneFault> {
  // Without its native half, as in Expo Go, importing the library is a fatal error.
  if (!NativeModules.WebRTCModule) return 'unsupported';
  const { mediaDevices, RTCPeerConnection } = await import('react-native-webrtc');
  const stream = await mediaDevices
    .getUserMedia({ audio: true })
    .catch(({ name }: Error): MicrophoneFault => (name === 'SecurityError' ? 'denied' : 'missing'));
  if (typeof stream === 'string') return stream;

  return {
    setMuted(muted) {
      for (const track of stream.getTracks()) track.enabled = !muted;
    },
    // The library plays received audio by itself.
    openLine(iceServers) {
      const connection = new RTCPeerConnection({ iceServers });
      for (const track of stream.getTracks()) connection.addTrack(track, stream);
      return { connection, close: () => connection.close() };
    },
    // Here `track.stop()` only disables a track.
    close: () => stream.release(),
  };
}

export const openMicrophoneSettings: (() => void) | undefined = () => void Linking.openSettings();
