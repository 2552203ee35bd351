import type { Review } from '@home-care-crm/core/reviews/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTime } from '../../../i18n/formats';
import { AppText } from '../../common/AppText';
import { Stars } from '../../common/Stars';
import { ItemCard } from './ItemCard';

export function ReviewCard({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  return (
    <ItemCard icon="star" tone="warning">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <AppText variant="label" className="shrink">
          {t('thread.reviewOn', { source: review.source })}
        </AppText>
        <Stars rating={review.rating} />
        <AppText variant="caption" color="quiet" className="grow text-right">
          {formatTime(review.postedAt)}
        </AppText>
      </View>
      {review.text !== '' && (
        <AppText variant="small" color="secondary" selectable>
          “{review.text}”
        </AppText>
      )}
    </ItemCard>
  );
}
