import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** `step` counts from 1. */
export function StepCircles({ step, steps }: { step: number; steps: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('auth.signUp.progress', { step, steps })}
      className="flex-row items-center gap-2"
    >
      {Array.from({ length: steps }, (_, index) => index + 1).map(number => {
        const ground = number <= step ? 'bg-primary' : 'bg-line';
        return (
          <Fragment key={number}>
            {number > 1 && <View className={`h-0.5 w-14 rounded-full ${ground}`} />}
            <View className={`min-h-9 min-w-9 items-center justify-center rounded-full ${ground}`}>
              {number < step ? (
                <Icon name="check" color="white" />
              ) : (
                <AppText variant="strong" color={number === step ? 'white' : 'secondary'}>
                  {number}
                </AppText>
              )}
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}
