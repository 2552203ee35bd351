import { MOST_STAGES } from '@home-care-crm/core/pipelines/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PipelineForm } from '../../hooks/pipelines/usePipelineForm';
import { useDeleteStage } from '../../hooks/pipelines/usePipelines';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { IconButton } from '../common/IconButton';
import { toast } from '../common/Toasts';

interface StageFieldsProps extends Pick<PipelineForm, 'form' | 'stages'> {
  pipelineId: string | undefined;
}

export function StageFields({ form, stages, pipelineId }: StageFieldsProps): ReactElement {
  const { t } = useTranslation();
  const deleteStage = useDeleteStage(pipelineId);
  const { fields } = stages;

  /** A saved stage is deleted at once, so that a refusal comes while it is still in the list. */
  function remove(index: number, stageId: string | undefined): void {
    if (!stageId) return stages.remove(index);
    deleteStage.mutate(stageId, {
      onSuccess() {
        stages.remove(form.getValues('stages').findIndex(({ id }) => id === stageId));
        toast(t('pipelines.form.stageDeleted'));
      },
    });
  }

  return (
    <View className="gap-3">
      {fields.map(({ key, id }, index) => {
        const place = { number: index + 1 };
        return (
          <View key={key} className="flex-row items-start gap-1">
            <View className="flex-1">
              <FormField
                form={form}
                name={`stages.${index}.name`}
                label={t('pipelines.form.stage', place)}
              />
            </View>
            <View className="-mr-2 flex-row pt-[30px]">
              <IconButton
                variant="bare"
                icon="arrow-up"
                label={t('pipelines.form.up', place)}
                disabled={index === 0}
                onPress={() => stages.swap(index, index - 1)}
              />
              <IconButton
                variant="bare"
                icon="arrow-down"
                label={t('pipelines.form.down', place)}
                disabled={index === fields.length - 1}
                onPress={() => stages.swap(index, index + 1)}
              />
              <IconButton
                variant="bare"
                icon="trash-can-outline"
                label={t('pipelines.form.deleteStage', place)}
                disabled={fields.length === 1 || deleteStage.isPending}
                onPress={() => remove(index, id)}
              />
            </View>
          </View>
        );
      })}
      {fields.length < MOST_STAGES ? (
        <Button
          variant="tint"
          size="medium"
          icon="plus"
          className="self-start"
          label={t('pipelines.form.addStage')}
          onPress={() => stages.append({ name: '' })}
        />
      ) : (
        <AppText variant="small" color="secondary">
          {t('pipelines.form.mostStages', { count: MOST_STAGES })}
        </AppText>
      )}
    </View>
  );
}
