import type { LoggedCall } from '@home-care-crm/core/calls/types';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCall } from '../../hooks/calls/useCalls';
import { useOtherParty, useProgress } from '../../hooks/calls/useCallWords';
import { useHandset } from '../../hooks/calls/useHandset';
import { putDown, showCall } from '../../services/calls/handset';
import { SHADOWS } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { toast } from '../common/Toasts';
import { Touchable } from '../common/Touchable';
import { CallSheet } from './CallSheet';

/** A tab on the screen's edge, clear of headers and of the composer. */
function FoldedCall({ call }: { call: LoggedCall }): ReactElement {
  const { t } = useTranslation();
  const { name } = useOtherParty(call);
  const { muted } = useHandset();
  return (
    <Touchable
      aria-label={t('calls.backToCall', { name })}
      className="absolute right-0 top-44 min-h-11 flex-row items-center gap-2 rounded-l-full bg-success pl-4 pr-3"
      style={SHADOWS.floating}
      onPress={() => showCall(true)}
    >
      <Icon name={muted ? 'microphone-off' : 'phone-in-talk'} size={18} color="white" />
      <AppText variant="label" color="white">
        {useProgress(call)}
      </AppText>
    </Touchable>
  );
}

/** The signed-in person's call, followed until it ends. */
export function OwnCall({ known }: { known: LoggedCall }): ReactElement | null {
  const { t } = useTranslation();
  const { inView, call: heldHere } = useHandset();
  const { data: call = known, error } = useCall(known);
  // Its contact may be deleted meanwhile, and the call with them.
  const isOver = call.endedAt !== null || error?.status === 404;
  const ending = call.failure ?? (call.outcome === 'missed' ? 'unanswered' : 'ended');
  const isHeldHere = heldHere !== null;

  useEffect(() => {
    if (!isOver) return;
    const tone = ending === 'ended' ? 'success' : 'warning';
    if (isHeldHere) toast(t(`calls.ending.${ending}`), { tone });
    putDown();
  }, [isOver, isHeldHere, ending, t]);

  if (isOver) return null;
  return inView ? <CallSheet call={call} /> : <FoldedCall call={call} />;
}
