import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { openScreen } from '../../navigation/navigate';
import { EmptyState } from '../common/EmptyState';

export function NoPipelines({ onLeave }: { onLeave?: () => void }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useAccount().user.role === 'admin';
  function create(): void {
    onLeave?.();
    openScreen('PipelineForm');
  }
  return (
    <EmptyState
      icon="view-column-outline"
      title={t('pipelines.none')}
      hint={t(isAdmin ? 'pipelines.noneAdmin' : 'pipelines.noneStaff')}
      action={isAdmin ? { label: t('pipelines.create'), onPress: create } : undefined}
    />
  );
}
