import type { ReviewFigures } from '@home-care-crm/core/reviews/figures';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import { formatNumber } from '../../../i18n/formats';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { FigureTiles } from '../../common/FigureTiles';
import { Notice } from '../../common/Notice';
import { Pill } from '../../common/Pill';
import { Stars } from '../../common/Stars';
import { ChartLegend, FunnelChart } from './FunnelChart';

const TILES = [
  { step: 'sent', color: 'primary' },
  { step: 'delivered', color: 'info' },
  { step: 'clicked', color: 'tint' },
  { step: 'reviewed', color: 'success' },
] as const;

const inTenths = (value: number): string =>
  formatNumber(value, { minimumFractionDigits: 1, maximumFractionDigits: 1 });

function Trend({ average, previousAverage }: ReviewFigures['rating']): ReactElement | null {
  const { t } = useTranslation();
  if (average === null || previousAverage === null) return null;
  const tenths = Math.round(average * 10) - Math.round(previousAverage * 10);
  if (tenths === 0) return <Pill label={t('reviews.figures.steady')} />;
  const change = inTenths(Math.abs(tenths) / 10);
  const rose = tenths > 0;
  return (
    <View
      accessible
      role="img"
      aria-label={t(rose ? 'reviews.figures.up' : 'reviews.figures.down', { change })}
    >
      <Pill
        label={change}
        icon={rose ? 'arrow-up' : 'arrow-down'}
        tone={rose ? 'success' : 'warning'}
      />
    </View>
  );
}

function RatingCard({ figures }: { figures: ReviewFigures }): ReactElement {
  const { t } = useTranslation();
  const { isDesk } = useLayout();
  const { average, count } = figures.rating;
  return (
    <Card className="gap-1 px-4 py-3 desk:gap-3 desk:py-4">
      <View className="flex-row items-center justify-between gap-3">
        <View className="shrink">
          <View
            aria-hidden={average === null}
            className="min-h-8 flex-row flex-wrap items-center gap-x-2"
          >
            {average !== null && <AppText variant="title">{inTenths(average)}</AppText>}
            <Stars rating={average ?? 0} size={16} />
            <Trend {...figures.rating} />
          </View>
          <AppText variant="caption" color="secondary">
            {count > 0 ? t('reviews.figures.average', { count }) : t('reviews.figures.noReviews')}
          </AppText>
        </View>
        {figures.sent > 0 && <ChartLegend />}
      </View>
      {figures.sent > 0 && <FunnelChart figures={figures} height={isDesk ? 150 : 64} />}
    </Card>
  );
}

export function FiguresPanel({ query }: { query: UseQueryResult<ReviewFigures> }): ReactElement {
  const { t } = useTranslation();
  const figures = query.data;
  return (
    <View className="gap-3">
      <FigureTiles
        figures={TILES.map(({ step, color }) => ({
          label: t(`reviews.figures.${step}`),
          value: figures?.[step] ?? '–',
          color,
        }))}
      />
      {figures && <RatingCard figures={figures} />}
      {!figures && query.error && (
        <Notice
          tone="danger"
          text={query.error.message}
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      )}
    </View>
  );
}
