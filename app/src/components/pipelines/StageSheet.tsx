import type { Opportunity, Stage } from '@home-care-crm/core/pipelines/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactName } from '../../hooks/useContactName';
import { SelectSheet } from '../common/Select';

interface StageSheetProps {
  card: Opportunity;
  stages: Stage[];
  onChange: (stageId: string) => void;
  onClose: () => void;
}

/** Mount it while it is open. */
export function StageSheet({ card, stages, ...sheet }: StageSheetProps): ReactElement {
  const { t } = useTranslation();
  const nameOf = useContactName();
  return (
    <SelectSheet
      {...sheet}
      visible
      title={t('pipelines.moveNamed', { name: nameOf(card.contact) })}
      choices={stages.map(({ id, name }) => ({ value: id, label: name }))}
      value={card.stageId}
    />
  );
}
