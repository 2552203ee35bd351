import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLineStates } from '../../hooks/numbers/useLineStates';
import { useAccount } from '../../hooks/useAccount';
import { openScreen } from '../../navigation/navigate';
import { Notice } from '../common/Notice';

/** Shows only while the text line is down. */
export function TextLineNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isAdmin = useAccount().user.role === 'admin';
  const state = useLineStates().data?.text;
  if (!state || state === 'up') return null;
  const details = { label: t('lines.why'), onPress: () => openScreen('BusinessNumber') };
  return (
    <Notice tone="warning" text={t('lines.textLineDown')} action={isAdmin ? details : undefined} />
  );
}
