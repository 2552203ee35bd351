import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { openScreen } from '../../navigation/navigate';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';

/** Stands in for what needs a business number: a whole screen, or one line when `compact`. */
export function ConnectNumberPrompt({ compact = false }: { compact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useAccount().user.role === 'admin';
  const hint = t(isAdmin ? 'lines.promptAdmin' : 'lines.promptStaff');
  const action = isAdmin
    ? { label: t('lines.promptAction'), onPress: () => openScreen('BusinessNumber') }
    : undefined;
  if (compact) return <Notice tone="tint" icon="phone-plus-outline" text={hint} action={action} />;
  return (
    <EmptyState
      icon="phone-plus-outline"
      title={t('lines.promptTitle')}
      hint={hint}
      action={action}
    />
  );
}
