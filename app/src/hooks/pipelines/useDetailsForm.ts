import { readMoney } from '@home-care-crm/core/pipelines/money';
import { typedDetailsSchema, type TypedDetails } from '@home-care-crm/core/pipelines/schemas';
import type { Opportunity } from '@home-care-crm/core/pipelines/types';
import { t } from 'i18next';
import { useEffect } from 'react';
import { toast } from '../../components/common/Toasts';
import { useCheckedForm, type CheckedForm } from '../useCheckedForm';
import { useChangeOpportunity } from './useOpportunities';

const asTyped = ({ value, notes }: Pick<Opportunity, 'value' | 'notes'>): TypedDetails => ({
  value: value?.toFixed(Number.isInteger(value) ? 0 : 2) ?? '',
  notes,
});

/** An opportunity's value and notes. A colleague's edit to a field left alone shows, and stays. */
export function useDetailsForm({ id, value, notes }: Opportunity): CheckedForm<TypedDetails> {
  const change = useChangeOpportunity(id, { showsOwnError: true });
  const form: CheckedForm<TypedDetails> = useCheckedForm({
    schema: typedDetailsSchema,
    defaults: asTyped({ value, notes }),
    async onSubmit(typed) {
      const saved = await change.mutateAsync({
        ...(edited.value && { value: typed.value === '' ? null : readMoney(typed.value) }),
        ...(edited.notes && { notes: typed.notes }),
      });
      form.reset(asTyped(saved));
      toast(t('common.saved'));
    },
  });
  const edited = form.formState.dirtyFields;
  const { reset } = form;
  useEffect(
    () => reset(asTyped({ value, notes }), { keepDirtyValues: true }),
    [reset, value, notes],
  );
  return form;
}
