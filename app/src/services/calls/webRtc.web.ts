export async function captureMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ audio: true });
}

export function newAudioConnection(): RTCPeerConnection {
  const connection = new RTCPeerConnection({ iceServers: [] });
  const speaker = new Audio();
  speaker.autoplay = true;
  connection.ontrack = ({ track }) => {
    speaker.srcObject = new MediaStream([track]);
  };
  return connection;
}
