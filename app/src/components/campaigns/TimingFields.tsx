import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CampaignForm } from '../../hooks/campaigns/useCampaignForm';
import { useAccount } from '../../hooks/useAccount';
import { Chip, ChipRow } from '../common/Chip';
import { DateTimeField } from '../common/DateTimeField';
import { FieldFrame } from '../common/FieldFrame';

const aWholeHourAhead = (): string => startOfHour(addHours(Date.now(), 2)).toISOString();

export function TimingFields({ form }: { form: CampaignForm }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useAccount().business;
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'scheduledAt' });
  return (
    <>
      <FieldFrame label={t('campaigns.when')}>
        <ChipRow wrap>
          <Chip label={t('campaigns.now')} selected={!value} onPress={() => onChange(null)} />
          <Chip
            label={t('campaigns.later')}
            selected={!!value}
            onPress={() => onChange(value ?? aWholeHourAhead())}
          />
        </ChipRow>
      </FieldFrame>
      {value && (
        <DateTimeField
          label={t('campaigns.startsAt')}
          hint={t('campaigns.zoneHint', { zone: timeZone })}
          error={fieldState.error?.message}
          timeZone={timeZone}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
