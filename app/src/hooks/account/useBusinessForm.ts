import { businessSchema, type BusinessInput } from '@home-care-crm/core/accounts/schemas';
import type { Business } from '@home-care-crm/core/accounts/types';
import { t } from 'i18next';
import { toast } from '../../components/common/Toasts';
import { saveBusiness } from '../../services/account/accountChanges';
import { useAccount } from '../useAccount';
import { useCheckedForm, type CheckedForm } from '../useCheckedForm';
import { useLeaveGuard } from '../useLeaveGuard';

/** A form over some of the business's fields. Once saved, it shows them as they were stored. */
export function useBusinessForm(
  fieldsOf: (business: Business) => BusinessInput,
): CheckedForm<BusinessInput> {
  const form: CheckedForm<BusinessInput> = useCheckedForm({
    schema: businessSchema,
    defaults: fieldsOf(useAccount().business),
    onSubmit: async values => {
      form.reset(fieldsOf(await saveBusiness(values)));
      toast(t('common.saved'));
    },
  });
  useLeaveGuard(form.formState.isDirty);
  return form;
}
