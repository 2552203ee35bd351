import type { Channel } from '@home-care-crm/core/conversations/channels';
import type { ColorName } from '../../theme/tokens';
import type { IconName } from './Icon';

export const CHANNEL_ICONS: Record<Channel, { name: IconName; color: ColorName }> = {
  sms: { name: 'message-text', color: 'primary' },
  call: { name: 'phone', color: 'success' },
  chat: { name: 'web', color: 'info' },
  social: { name: 'at', color: 'tint' },
  review: { name: 'star', color: 'warning' },
};
