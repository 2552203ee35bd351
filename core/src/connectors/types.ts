import type { IsoTime } from '../common/types';
import type { Channel } from '../conversations/channels';

export const CONNECTOR_CHANNELS = ['social', 'review', 'sms'] as const satisfies Channel[];
export type ConnectorChannel = (typeof CONNECTOR_CHANNELS)[number];

export interface Connector {
  id: string;
  /** The site's name, which staff see on its messages. */
  name: string;
  channels: ConnectorChannel[];
  /** Without one, its channels are read-only. */
  replyUrl: string | null;
  /** The business number's texts leave through it instead of the carrier's line. */
  carriesTexts: boolean;
  /** Where its bridge posts events. */
  eventsUrl: string;
  lastEventAt: IsoTime | null;
  createdAt: IsoTime;
}

/** The answer to creating a connector or replacing its secret, the only times it is shown. */
export interface ConnectorWithSecret extends Connector {
  secret: string;
}

/** The result of sending a `ping` to the reply address. */
export interface ConnectorCheck {
  ok: boolean;
  message: string;
}
