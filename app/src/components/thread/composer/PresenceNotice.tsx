import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePresence } from '../../../hooks/thread/usePresence';
import { Notice } from '../../common/Notice';

/** Who else is here, so that nobody answers twice. */
export function PresenceNotice({
  threadId,
  typing,
}: {
  threadId: string;
  typing: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const others = usePresence(threadId, typing);
  const activity = others.typing.length > 0 ? 'typing' : 'viewing';
  const names = others[activity];
  if (names.length === 0) return null;
  return (
    <Notice
      tone={activity === 'typing' ? 'warning' : 'info'}
      icon={activity === 'typing' ? 'pencil-outline' : 'eye-outline'}
      text={t(`thread.presence.${activity}`, { count: names.length, names: names.join(', ') })}
    />
  );
}
