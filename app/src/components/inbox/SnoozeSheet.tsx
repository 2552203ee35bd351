import type { IsoTime } from '@home-care-crm/core/common/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LaterSheet } from '../common/LaterSheet';

interface SnoozeSheetProps {
  onSnooze: (until: IsoTime) => void;
  onClose: () => void;
}

export function SnoozeSheet({ onSnooze, onClose }: SnoozeSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <LaterSheet
      title={t('inbox.snooze.title')}
      hint={t('inbox.snooze.hint')}
      confirmLabel={t('inbox.action.snooze')}
      onChoose={onSnooze}
      onClose={onClose}
    />
  );
}
