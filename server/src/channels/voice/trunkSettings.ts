import { isIPv4 } from 'node:net';
import { SetupError } from '../../platform/errors';

export type PortRange = [first: number, last: number];

export interface TrunkSettings {
  host: string;
  port: number;
  secure: boolean;
  user: string;
  password: string;
  /** Where the carrier and staff send sound. Without it, the address that reaches the carrier. */
  mediaAddress: string | undefined;
  carrierPorts: PortRange;
  appPorts: PortRange;
}

const DEFAULT_PORTS = '40000-40399';

function readAccount(address: string): Omit<TrunkSettings, `${string}Ports` | 'mediaAddress'> {
  try {
    const { protocol, hostname, port, username, password } = new URL(address);
    const secure = protocol === 'sips:';
    if ((secure || protocol === 'sip:') && hostname && username && password) {
      return {
        host: hostname,
        port: Number(port || (secure ? 5061 : 5060)),
        secure,
        user: decodeURIComponent(username),
        password: decodeURIComponent(password),
      };
    }
  } catch {
    // The parser's own error would repeat the password.
  }
  throw new SetupError(
    'SIP_URL must look like sip://user:password@host:5060, or sips:// for TLS. ' +
      'Percent-encode any @ : / ? # or % in the password.',
  );
}

/** Each leg of a call has its own half, because the WebRTC library picks its ports alone. */
function readPorts(range: string): Pick<TrunkSettings, `${'carrier' | 'app'}Ports`> {
  const [first = 0, last = 0] = /^(\d+)-(\d+)$/.exec(range)?.slice(1).map(Number) ?? [];
  if (first < 1024 || last > 65535 || last - first < 9) {
    throw new SetupError(`SIP_MEDIA_PORTS must name at least 10 ports, like ${DEFAULT_PORTS}.`);
  }
  const middle = Math.floor((first + last) / 2);
  return { carrierPorts: [first, middle], appPorts: [middle + 1, last] };
}

export function readTrunkSettings(
  url: string,
  mediaAddress?: string,
  mediaPorts: string = DEFAULT_PORTS,
): TrunkSettings {
  if (mediaAddress !== undefined && !isIPv4(mediaAddress)) {
    throw new SetupError(
      "SIP_MEDIA_ADDRESS must be this server's IPv4 address, like 203.0.113.10.",
    );
  }
  return { ...readAccount(url), mediaAddress, ...readPorts(mediaPorts) };
}
