import { CONTACT_TYPES } from '@home-care-crm/core/contacts/types';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CampaignForm } from '../../hooks/campaigns/useCampaignForm';
import { useTags } from '../../hooks/contacts/useContacts';
import { Chip, ChipRow } from '../common/Chip';
import { FieldFrame } from '../common/FieldFrame';

interface ChoicesProps {
  form: CampaignForm;
  name: 'audience.types' | 'audience.tags';
  label: string;
  choices: [value: string, label: string][];
}

function Choices({ form, name, label, choices }: ChoicesProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const chosen: string[] = field.value;
  const toggle = (value: string): void =>
    field.onChange(
      chosen.includes(value) ? chosen.filter(other => other !== value) : [...chosen, value],
    );
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <ChipRow wrap>
        {choices.map(([value, text]) => (
          <Chip
            key={value}
            label={text}
            selected={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

export function AudienceFields({ form }: { form: CampaignForm }): ReactElement {
  const { t } = useTranslation();
  const tags = [...new Set([...useTags(), ...form.getValues('audience.tags')])];
  return (
    <>
      <Choices
        form={form}
        name="audience.types"
        label={t('campaigns.audience')}
        choices={CONTACT_TYPES.map(type => [type, t(`common.contactType.${type}`)])}
      />
      {tags.length > 0 && (
        <Choices
          form={form}
          name="audience.tags"
          label={t('campaigns.tags')}
          choices={tags.map(tag => [tag, tag])}
        />
      )}
    </>
  );
}
