import type { Pipeline } from '@home-care-crm/core/pipelines/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectSheet } from '../common/Select';
import { Sheet } from '../common/Sheet';
import { NoPipelines } from './NoPipelines';

interface PipelineSheetProps {
  title: string;
  pipelines: Pipeline[];
  value?: string;
  onChange: (pipelineId: string) => void;
  onClose: () => void;
}

/** Chooses a pipeline. Mount it while it is open. */
export function PipelineSheet({
  pipelines,
  value,
  onChange,
  ...sheet
}: PipelineSheetProps): ReactElement {
  const { t } = useTranslation();
  if (pipelines.length === 0) {
    return (
      <Sheet {...sheet} visible>
        <NoPipelines onLeave={sheet.onClose} />
      </Sheet>
    );
  }
  const choices = pipelines.map(({ id, name, kind }) => ({
    value: id,
    label: name,
    hint: t(`pipelines.kind.${kind}`),
  }));
  return <SelectSheet {...sheet} visible choices={choices} value={value} onChange={onChange} />;
}
