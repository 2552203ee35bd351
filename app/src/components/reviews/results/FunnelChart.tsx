import { PERIOD_BARS, type Period, type ReviewFigures } from '@home-care-crm/core/reviews/figures';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../../hooks/useAccount';
import { formatNumber } from '../../../i18n/formats';
import { currentLanguage } from '../../../i18n/language';
import { AppText } from '../../common/AppText';

const SERIES = [
  { step: 'sent', face: 'border border-primary bg-primary-soft' },
  { step: 'reviewed', face: 'bg-success' },
] as const;

const LABEL_STYLES: Record<Period, Intl.DateTimeFormatOptions> = {
  '7d': { weekday: 'short' },
  '4w': { month: 'short', day: 'numeric' },
  '6m': { month: 'short' },
  '12m': { month: 'narrow' },
};

export function ChartLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="gap-1">
      {SERIES.map(({ step, face }) => (
        <View key={step} className="flex-row items-center gap-1.5">
          <View className={`h-2 w-2 rounded-full ${face}`} />
          <AppText variant="caption" color="secondary">
            {t(`reviews.figures.${step}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface FunnelChartProps {
  figures: Pick<ReviewFigures, 'period' | 'bars'>;
  height: number;
}

export function FunnelChart({ figures: { period, bars }, height }: FunnelChartProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useAccount().business;
  const writer = (style: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(`${currentLanguage()}-US`, { ...style, timeZone });
  const label = writer(LABEL_STYLES[period]);
  const spoken = writer({ month: 'long', day: PERIOD_BARS[period].days ? 'numeric' : undefined });
  const tallest = Math.max(1, ...bars.map(bar => bar.sent));
  // Over a year the numbers would run into each other, so each pair shares one.
  const isCrowded = bars.length > 7;

  return (
    <View className="flex-row">
      {bars.map(bar => (
        <View
          key={bar.from}
          accessible
          role="img"
          aria-label={t('reviews.figures.bar', { ...bar, from: spoken.format(new Date(bar.from)) })}
          className="flex-1 gap-1"
        >
          <View
            className="flex-row items-end justify-center gap-0.5 border-b border-line px-0.5"
            style={{ height: height + 20 }}
          >
            {SERIES.map(({ step, face }) => (
              <View key={step} className="max-w-7 flex-1 items-center gap-0.5">
                <AppText
                  variant="caption"
                  color="secondary"
                  allowFontScaling={false}
                  className="w-12 text-center"
                >
                  {bar.sent === 0 || (isCrowded && step !== 'sent') ? '' : formatNumber(bar[step])}
                </AppText>
                {bar[step] > 0 && (
                  <View
                    className={`w-full rounded-t ${face}`}
                    style={{ height: Math.max(3, (height * bar[step]) / tallest) }}
                  />
                )}
              </View>
            ))}
          </View>
          <AppText variant="caption" color="secondary" className="text-center">
            {label.format(new Date(bar.from))}
          </AppText>
        </View>
      ))}
    </View>
  );
}
