import { LIMITS } from '../common/limits';
import type { IdentityKind } from '../contacts/types';

export const CHANNELS = ['sms', 'call', 'chat', 'social', 'review'] as const;
export type Channel = (typeof CHANNELS)[number];

export interface ChannelTraits {
  identityKind: IdentityKind;
  /** The channel on which it is answered in writing. */
  answeredOn: Channel;
  longestBody: number;
  /** Whether the channel can carry files; a number's line may still not. */
  carriesFiles: boolean;
  /** A carrier's rules apply: segments, STOP, the business number. */
  isTexting: boolean;
  /** Anyone can read the reply. */
  isPublic: boolean;
}

const written = {
  longestBody: LIMITS.messageCharacters,
  carriesFiles: true,
  isTexting: false,
  isPublic: false,
};

export const CHANNEL_TRAITS: Record<Channel, ChannelTraits> = {
  sms: {
    ...written,
    identityKind: 'phone',
    answeredOn: 'sms',
    longestBody: LIMITS.textCharacters,
    isTexting: true,
  },
  call: { ...written, identityKind: 'phone', answeredOn: 'sms', carriesFiles: false },
  chat: { ...written, identityKind: 'chat', answeredOn: 'chat' },
  social: { ...written, identityKind: 'social', answeredOn: 'social' },
  review: {
    ...written,
    identityKind: 'review',
    answeredOn: 'review',
    carriesFiles: false,
    isPublic: true,
  },
};
