// The library has the browser's interface under its own types. Loading it late keeps its native
// half out of start-up, and lets practice calls work in a build without it.
const library = (): typeof import('react-native-webrtc') =>
  require('react-native-webrtc') as typeof import('react-native-webrtc');

export async function captureMicrophone(): Promise<MediaStream> {
  const stream = await library().mediaDevices.getUserMedia({ audio: true, video: false });
  return stream as unknown as MediaStream;
}

/** A phone plays what arrives by itself. */
export function newAudioConnection(): RTCPeerConnection {
  const { RTCPeerConnection } = library();
  return new RTCPeerConnection({ iceServers: [] }) as unknown as globalThis.RTCPeerConnection;
}
