import { parse } from 'sdp-transform';
import { RTCPeerConnection, usePCMU, type RTCRtpSender } from 'werift';
import { SetupError } from '../../../platform/errors';
import type { PortRange } from '../trunkSettings';
import { PCMU } from './carrierSdp';
import { RtpStream, type Frame, type FrameSink, type MediaHost } from './frames';

/** A muted microphone still sends packets, so this much quiet means that the app has gone. */
const GONE_AFTER_MS = 20_000;
const CANDIDATE_LINES = /^a=(candidate:|end-of-candidates).*\r?\n?/gm;

function newConnection(host: MediaHost, ports: PortRange): RTCPeerConnection {
  return new RTCPeerConnection({
    // Unless it is ICE-lite, werift asks a public STUN server even when given no servers.
    iceLite: true,
    iceServers: [],
    iceUseIpv4: false,
    iceUseIpv6: false,
    iceAdditionalHostAddresses: [host.announced],
    iceInterfaceAddresses: { udp4: host.bound },
    icePortRange: ports,
    codecs: { audio: [usePCMU()], video: [] },
  });
}

/** The sound between this server and one person's app: WebRTC. */
export class AppAudio {
  onFrame: FrameSink | null = null;
  onGone: () => void = () => this.close();
  private readonly stream = new RtpStream();
  private readonly connection: RTCPeerConnection;
  private readonly sender: RTCRtpSender;
  private readonly watchdog = setTimeout(() => this.onGone(), GONE_AFTER_MS);
  private isClosed = false;

  constructor(host: MediaHost, ports: PortRange) {
    this.connection = newConnection(host, ports);
    this.sender = this.connection.addTransceiver('audio', { direction: 'sendrecv' }).sender;
    this.connection.onTrack.subscribe(track =>
      track.onReceiveRtp.subscribe(({ header, payload }) => {
        if (this.isClosed || header.payloadType !== PCMU) return;
        this.watchdog.refresh();
        this.onFrame?.({ source: header.ssrc, timestamp: header.timestamp, sound: payload });
      }),
    );
  }

  /** Null if the offer is not for one stream of telephone sound. */
  async answer(offer: string): Promise<string | null> {
    const streams = parse(offer).media;
    if (streams.length !== 1 || streams[0]?.type !== 'audio') return null;
    try {
      // The app's addresses are learnt from its own packets, so none that it names is contacted.
      const sdp = offer.replace(CANDIDATE_LINES, '');
      await this.connection.setRemoteDescription({ type: 'offer', sdp });
      await this.connection.setLocalDescription(await this.connection.createAnswer());
    } catch {
      return null;
    }
    const answer = this.connection.localDescription?.sdp;
    if (!answer?.includes('a=candidate'))
      throw new SetupError('No port in SIP_MEDIA_PORTS is free.');
    return answer;
  }

  send(frame: Frame): void {
    if (this.isClosed) return;
    // A packet that cannot be sent is a lost packet, which RTP expects.
    this.sender.sendRtp(this.stream.soundPacket(frame, PCMU)).catch(() => undefined);
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.watchdog);
    this.connection.close().catch(() => undefined);
  }
}
