import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tone } from '../../theme/tones';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, tone, title, hint, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <IconDisc icon={icon} tone={tone} size={80} />
      <AppText variant="heading" level={2} className="pt-2 text-center">
        {title}
      </AppText>
      {hint ? (
        <AppText color="secondary" className="max-w-sm text-center">
          {hint}
        </AppText>
      ) : null}
      {action && <Button className="mt-3" {...action} />}
    </View>
  );
}

/** A search or filter found nothing, which is not the same as having nothing yet. */
export function NoResults(own: Pick<EmptyStateProps, 'hint' | 'action'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('common.noResults')}
      hint={t('common.noResultsHint')}
      {...own}
    />
  );
}
