import { formatPhone } from '@home-care-crm/core/contacts/phone';
import type { ReplyTarget } from '@home-care-crm/core/conversations/replyTargets';
import { t } from 'i18next';

export const channelNameOf = ({ channel, sourceName }: ReplyTarget): string =>
  sourceName ?? t(`common.channel.${channel}`);

/** The number, account or review that a reply goes to. */
export function addressOf(target: ReplyTarget, country: string): string {
  const { channel, phone, displayName, replyToId } = target;
  if (phone) return t('thread.to.number', { number: formatPhone(phone, country) });
  if (target.block === 'no_phone' || channel === 'sms') return t('thread.to.noNumber');
  const words = { name: displayName ?? t('thread.to.visitor'), site: channelNameOf(target) };
  return replyToId ? t('thread.to.review', words) : t('thread.to.account', words);
}
