import { LONGEST_TAG, type ContactInput } from '@home-care-crm/core/contacts/schemas';
import { distinctTags, tagKey } from '@home-care-crm/core/contacts/tags';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTags } from '../../../hooks/contacts/useContacts';
import { Chip, ChipRow } from '../../common/Chip';
import { TextField } from '../../common/TextField';

const MOST_OFFERED = 8;

export function TagsField({ control }: { control: Control<ContactInput> }): ReactElement {
  const { t } = useTranslation();
  const inUse = useTags();
  const { field, fieldState } = useController({ control, name: 'tags' });
  const [settled, setSettled] = useState(field.value ?? []);
  const [typed, setTyped] = useState('');

  // What is still being typed counts too, so Save never drops it.
  function change(tags: string[], unfinished = ''): void {
    const tidy = (list: string[]): string[] =>
      distinctTags(list.map(tag => tag.trim()).filter(Boolean));
    setSettled(tidy(tags));
    setTyped(unfinished);
    field.onChange(tidy([...tags, unfinished]));
  }

  function type(text: string): void {
    const finished = text.split(',');
    const unfinished = finished.pop();
    change([...settled, ...finished], unfinished?.trimStart());
  }

  const offered = distinctTags([...settled, ...inUse])
    .slice(settled.length)
    .filter(tag => tagKey(tag).includes(tagKey(typed)))
    .slice(0, MOST_OFFERED);
  return (
    <View>
      <TextField
        label={t('contacts.tags')}
        icon="tag-outline"
        placeholder={t('contacts.form.tagHint')}
        maxLength={LONGEST_TAG}
        blurOnSubmit={false}
        error={fieldState.error?.message}
        value={typed}
        onChangeText={type}
        onSubmitEditing={() => change([...settled, typed])}
      />
      <ChipRow wrap>
        {settled.map(tag => (
          <Chip
            key={tag}
            selected
            label={tag}
            trailingIcon="close"
            onPress={() =>
              change(
                settled.filter(other => other !== tag),
                typed,
              )
            }
          />
        ))}
        {offered.map(tag => (
          <Chip
            key={tag}
            selected={false}
            label={tag}
            icon="plus"
            onPress={() => change([...settled, tag])}
          />
        ))}
      </ChipRow>
    </View>
  );
}
