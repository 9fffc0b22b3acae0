import type { Microphone, MicrophoneFault } from './webrtcTypes';

/** Asks for the microphone. A page that is not served over HTTPS or from this machine has none. */
export async function openMicrophone(): Promise<Microphone | MicrophoneFault> {
  if (!navigator.mediaDevices || !window.RTCPeerConnection) return 'unsupported';
  const stream = await navigator.mediaDevices
    .getUserMedia({ audio: true })
    .catch(({ name }: Error): MicrophoneFault => (name === 'NotAllowedError' ? 'denied' : 'missing'));
  if (typeof stream === 'string') return stream;

  return {
    setMuted(muted) {
      for (const track of stream.getTracks()) track.enabled = !muted;
    },
    openLine(iceServers) {
      const connection = new RTCPeerConnection({ iceServers });
      for (const track of stream.getTracks()) connection.addTrack(track, stream);
      const speaker = document.body.appendChild(Object.assign(new Audio(), { autoplay: true }));
      connection.addEventListener('track', ({ track }) => {
        speaker.srcObject = new MediaStream([track]);
      });
      return {
        connection,
        close() {
          connection.close();
          speaker.srcObject = null;
          speaker.remove();
        },
      };
    },
    close() {
      for (const track of stream.getTracks()) track.stop();
    },
  };
}

/** A page cannot open the browser's settings. */
export const openMicrophoneSettings: (() => void) | undefined = undefined;
