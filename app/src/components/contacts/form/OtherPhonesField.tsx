import { MOST_NUMBERS, type ContactInput } from '@home-care-crm/core/contacts/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CheckedForm } from '../../../hooks/useCheckedForm';
import { Button } from '../../common/Button';
import { FormField } from '../../common/FormField';

export function OtherPhonesField({ form }: { form: CheckedForm<ContactInput> }): ReactElement {
  const { t } = useTranslation();
  const others = useWatch({ control: form.control, name: 'otherPhones' }) ?? [];

  function setOthers(numbers: string[]): void {
    form.clearErrors(['phone', 'otherPhones']);
    form.setValue('otherPhones', numbers, { shouldDirty: true });
  }

  function makeMain(place: number): void {
    const main = form.getValues('phone') ?? '';
    form.setValue('phone', others[place], { shouldDirty: true });
    setOthers(others.map((number, index) => (index === place ? main : number)));
  }

  return (
    <>
      {others.map((number, place) => {
        const label = t('contacts.form.otherPhone', { place: place + 2 });
        return (
          <View key={place} className="-mb-3">
            <FormField
              form={form}
              name={`otherPhones.${place}`}
              kind="phone"
              icon="phone-outline"
              label={label}
              autoFocus={number === ''}
            />
            <View className="flex-row justify-end gap-5 px-1">
              <Button
                variant="link"
                label={t('contacts.form.makeMain')}
                aria-label={`${t('contacts.form.makeMain')}: ${label}`}
                onPress={() => makeMain(place)}
              />
              <Button
                variant="link"
                label={t('common.remove')}
                aria-label={`${t('common.remove')}: ${label}`}
                onPress={() => setOthers(others.filter((_number, index) => index !== place))}
              />
            </View>
          </View>
        );
      })}
      {others.length < MOST_NUMBERS - 1 && (
        <Button
          variant="link"
          icon="plus"
          label={t('contacts.form.addPhone')}
          className="-my-3 self-start"
          onPress={() => setOthers([...others, ''])}
        />
      )}
    </>
  );
}
