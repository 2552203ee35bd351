import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import g711 from 'alawmulaw';
import { RTCPeerConnection, usePCMU } from 'werift';
import { RtpStream } from '../../../src/channels/voice/media/frames';
import { play, tone } from '../../../src/channels/voice/media/playback';
import { holdsTone } from './hearing';

export const HEADSET_TONE = 1500;

export interface Headset {
  hasHeard(hertz: number): boolean;
  /** Resolves once it has sent this much more sound. */
  speakFor(seconds: number): Promise<void>;
  close(): Promise<void>;
}

/** Stands in for the app's WebRTC end, on loopback. It says one tone and keeps what it hears. */
export async function connectHeadset(
  exchange: (offer: string) => Promise<string>,
): Promise<Headset> {
  // Given no STUN server, werift asks a public one. So it gets a socket of ours, and then none.
  const stun = createSocket('udp4');
  await once(stun.bind(0, '127.0.0.1'), 'listening');
  const connection = new RTCPeerConnection({
    iceServers: [{ urls: `stun:127.0.0.1:${stun.address().port}` }],
    iceUseIpv4: false,
    iceUseIpv6: false,
    iceAdditionalHostAddresses: ['127.0.0.1'],
    iceInterfaceAddresses: { udp4: '127.0.0.1' },
    codecs: { audio: [usePCMU()], video: [] },
  });
  const { sender } = connection.addTransceiver('audio', { direction: 'sendrecv' });
  for (const transport of connection.iceTransports) transport.connection.stunServer = undefined;
  const heard: Buffer[] = [];
  connection.onTrack.subscribe(track =>
    track.onReceiveRtp.subscribe(({ payload }) => void heard.push(payload)),
  );

  await connection.setLocalDescription(await connection.createOffer());
  const connected = connection.connectionStateChange.watch(state => state === 'connected');
  const sdp = await exchange(connection.localDescription?.sdp ?? '');
  await connection.setRemoteDescription({ type: 'answer', sdp });
  await connected;
  const stream = new RtpStream();
  const stopSpeaking = play(
    tone([HEADSET_TONE], 1),
    frame => void sender.sendRtp(stream.soundPacket(frame, 0)).catch(() => undefined),
    { repeat: true },
  );

  return {
    hasHeard: hertz => holdsTone(g711.mulaw.decode(Buffer.concat(heard)), hertz),
    speakFor: seconds =>
      new Promise(resolve => {
        const onEnd = (): void => resolve(stop());
        const stop = play(tone([], seconds), () => undefined, { onEnd });
      }),
    async close() {
      stopSpeaking();
      stun.close();
      await connection.close();
    },
  };
}
