import type { ImportProgress } from '@home-care-crm/core/contacts/importing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../../i18n/formats';
import { AppText } from '../../common/AppText';

interface ImportProgressBarProps {
  label: string;
  progress: ImportProgress | undefined;
}

export function ImportProgressBar({ label, progress }: ImportProgressBarProps): ReactElement {
  const { t } = useTranslation();
  const { done = 0, total = 1 } = progress ?? {};
  const percent = Math.round((100 * done) / total);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2 py-2"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="label">{label}</AppText>
        {progress && (
          <AppText variant="small" color="secondary">
            {t('contacts.import.progress', {
              done: formatNumber(done),
              total: formatNumber(total),
            })}
          </AppText>
        )}
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-line">
        <View className="h-2 min-w-2 rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
