import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { RowCard } from '../../components/common/Card';
import { DetailScreen } from '../../components/common/DetailScreen';
import { QueryView } from '../../components/common/QueryView';
import { Row } from '../../components/common/Row';
import { NoPipelines } from '../../components/pipelines/NoPipelines';
import { usePipelines } from '../../hooks/pipelines/usePipelines';
import { openScreen } from '../../navigation/navigate';

export function PipelineSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('pipelines.settingsTitle')}>
      <QueryView query={usePipelines()}>
        {pipelines =>
          pipelines.length === 0 ? (
            <NoPipelines />
          ) : (
            <>
              <RowCard>
                {pipelines.map(({ id, name, kind, stages }) => (
                  <Row
                    key={id}
                    icon="view-column-outline"
                    label={name}
                    hint={t(`pipelines.kind.${kind}`)}
                    value={t('pipelines.stageCount', { count: stages.length })}
                    onPress={() => openScreen('PipelineForm', { pipelineId: id })}
                  />
                ))}
              </RowCard>
              <Button
                variant="outline"
                icon="plus"
                label={t('pipelines.create')}
                onPress={() => openScreen('PipelineForm')}
              />
            </>
          )
        }
      </QueryView>
    </DetailScreen>
  );
}
