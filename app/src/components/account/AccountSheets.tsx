import { passwordChangeSchema, signUpSchema } from '@home-care-crm/core/accounts/schemas';
import { LANGUAGES, type Language } from '@home-care-crm/core/common/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { savePassword, saveProfile } from '../../services/account/accountChanges';
import { NewPasswordField } from '../auth/NewPasswordField';
import { FormField } from '../common/FormField';
import { FormSheet } from '../common/FormSheet';
import { SelectSheet } from '../common/Select';
import { toast, toastError } from '../common/Toasts';

interface Closable {
  onClose: () => void;
}

const nameSchema = signUpSchema.pick(['displayName']);

export function NameSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const form = useCheckedForm({
    schema: nameSchema,
    defaults: { displayName: useAccount().user.displayName },
    onSubmit: values => saveProfile(values).then(onClose),
  });
  return (
    <FormSheet
      title={t('account.changeName')}
      submitLabel={t('common.save')}
      form={form}
      onClose={onClose}
    >
      <FormField
        autoFocus
        form={form}
        name="displayName"
        kind="name"
        label={t('auth.yourName')}
        hint={t('account.nameHint')}
      />
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const form = useCheckedForm({
    schema: passwordChangeSchema,
    defaults: { currentPassword: '', newPassword: '' },
    onSubmit: async values => {
      await savePassword(values);
      toast(t('account.passwordChanged'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('account.changePassword')}
      submitLabel={t('common.save')}
      form={form}
      onClose={onClose}
    >
      <FormField
        autoFocus
        form={form}
        name="currentPassword"
        kind="password"
        icon="lock-outline"
        autoComplete="current-password"
        label={t('account.currentPassword')}
      />
      <NewPasswordField form={form} name="newPassword" label={t('auth.newPassword')} />
    </FormSheet>
  );
}

export function LanguageSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectSheet<Language | null>
      visible
      title={t('account.language')}
      choices={[
        { value: null, label: t('account.followDevice') },
        ...LANGUAGES.map(value => ({ value, label: t(`common.language.${value}`) })),
      ]}
      value={useAccount().user.language}
      onChange={language => void saveProfile({ language }).catch(toastError)}
      onClose={onClose}
    />
  );
}
