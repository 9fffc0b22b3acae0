/** What the stand-in for react-native-webrtc has been asked for. */
export const fakeWebrtc = {
  permission: Promise.resolve(true),
  streams: [],
  connections: [],
  reset() {
    Object.assign(fakeWebrtc, { permission: Promise.resolve(true), streams: [], connections: [] });
  },
};

class RTCPeerConnection {
  connectionState = 'new';
  localDescription = null;
  remoteDescription = null;
  tracks = [];
  candidates = [];
  listeners = {};

  constructor() {
    fakeWebrtc.connections.push(this);
  }

  addEventListener(type, listener) {
    this.listeners[type] = listener;
  }

  addTrack(track) {
    this.tracks.push(track);
  }

  async setLocalDescription() {
    this.localDescription = { sdp: this.remoteDescription ? 'local answer' : 'local offer' };
  }

  async setRemoteDescription(description) {
    this.remoteDescription = description;
  }

  async addIceCandidate(candidate) {
    if (!this.remoteDescription) throw new Error('The remote description was null');
    this.candidates.push(candidate);
  }

  become(state) {
    this.connectionState = state;
    this.listeners.connectionstatechange();
  }

  close() {
    this.become('closed');
  }
}

async function getUserMedia() {
  if (!(await fakeWebrtc.permission))
    throw Object.assign(new Error('Permission denied.'), { name: 'SecurityError' });
  const tracks = [{ enabled: true }];
  const stream = { released: false, getTracks: () => tracks, release: () => (stream.released = true) };
  fakeWebrtc.streams.push(stream);
  return stream;
}

export const library = { RTCPeerConnection, mediaDevices: { getUserMedia } };
