import { FAILURE_REASONS } from '@home-care-crm/core/conversations/failures';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMessageAction, type MessageAction } from '../../../hooks/thread/useMessageAction';
import { useOnline } from '../../../hooks/useOnline';
import { formatDateTime } from '../../../i18n/formats';
import { say } from '../../../i18n/language';
import type { ColorName } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Icon, type IconName } from '../../common/Icon';
import type { ItemProps } from './itemProps';

interface Delivery {
  icon: IconName;
  color: ColorName;
  text: string;
  actions?: MessageAction[];
}

function deliveryOf(
  { message, unsent }: ItemProps,
  online: boolean,
  t: TFunction,
): Delivery | null {
  const { status, failure, holdReason, sendAt, origin, attachments } = message;
  const undo: MessageAction[] = attachments.length > 0 ? ['discard'] : ['edit', 'discard'];
  if (status === 'failed') {
    const reason = unsent?.refusal ?? say(FAILURE_REASONS[failure ?? 'refused']);
    const text = failure === 'maybe_sent' ? reason : t('thread.status.failed', { reason });
    const actions: MessageAction[] = unsent ? ['retry', ...undo] : ['retry'];
    return { icon: 'alert-circle', color: 'danger', text, actions };
  }
  if (message.kind === 'note' && !unsent) return null;
  if (status === 'sent')
    return { icon: 'check', color: 'secondary', text: t('thread.status.sent') };
  if (status === 'delivered') {
    return { icon: 'check-all', color: 'success', text: t('thread.status.delivered') };
  }
  if (holdReason) {
    const text = t(`thread.held.${holdReason}`);
    return { icon: 'pause-circle', color: 'warning', text, actions: ['release', ...undo] };
  }
  if (unsent && !online) {
    const actions = unsent.inDoubt ? [] : undo;
    return {
      icon: 'cloud-off-outline',
      color: 'secondary',
      text: t('thread.status.offline'),
      actions,
    };
  }
  if (!sendAt)
    return { icon: 'clock-outline', color: 'secondary', text: t('thread.status.queued') };
  const text = t('thread.status.scheduled', { time: formatDateTime(sendAt) });
  const isOwn = origin === 'staff' && !unsent;
  return { icon: 'clock-outline', color: 'info', text, actions: isOwn ? ['release', ...undo] : [] };
}

function Decisions({
  message,
  unsent,
  actions,
}: ItemProps & { actions: MessageAction[] }): ReactElement {
  const { t } = useTranslation();
  const decision = useMessageAction(message, !!unsent);
  return (
    <View className="-mb-1 flex-row flex-wrap gap-x-2">
      {actions.map(action => (
        <Button
          key={action}
          variant={action === 'retry' || action === 'release' ? 'primary' : 'tint'}
          size="small"
          label={t(`thread.decide.${action}`)}
          busy={decision.isPending && decision.variables === action}
          onPress={() => decision.mutate(action)}
        />
      ))}
    </View>
  );
}

/** Where an outgoing message stands, and what can still be done about it. */
export function DeliveryLine(item: ItemProps): ReactElement | null {
  const { t } = useTranslation();
  const delivery = deliveryOf(item, useOnline(), t);
  if (!delivery || item.sharesStatus) return null;
  const { icon, color, text, actions = [] } = delivery;
  // Red words keep their contrast only on white.
  const face =
    color === 'danger' ? 'mt-0.5 rounded-lg border border-danger/30 bg-white px-2 py-1' : '';
  return (
    <>
      <View className={`max-w-full flex-row items-center gap-1 self-start ${face}`}>
        <Icon name={icon} size={14} color={color} />
        <AppText variant="caption" color={color} className="shrink">
          {text}
        </AppText>
      </View>
      {actions.length > 0 && <Decisions {...item} actions={actions} />}
    </>
  );
}
