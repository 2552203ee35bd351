import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatNumber } from '../../i18n/formats';
import { COLORS } from '../../theme/tokens';

const star = (index: number): string =>
  `M${12 + index * 24} 1.5l3.2 6.9 7.5.9-5.5 5.2 1.4 7.5-6.6-3.7-6.6 3.7 1.4-7.5-5.5-5.2 7.5-.9z`;
const FIVE_STARS = [0, 1, 2, 3, 4].map(star).join('');

function StarRow({ size, fill }: { size: number; fill: string }): ReactElement {
  return (
    <Svg width={size * 5} height={size} viewBox="0 0 120 24">
      <Path d={FIVE_STARS} fill={fill} stroke={COLORS.star} strokeLinejoin="round" />
    </Svg>
  );
}

/** A rating from 0 to 5; a fraction fills part of a star. */
export function Stars({ rating, size = 14 }: { rating: number; size?: number }): ReactElement {
  const { t } = useTranslation();
  const spoken = formatNumber(rating, { maximumFractionDigits: 1 });
  return (
    <View accessible role="img" aria-label={t('common.stars', { rating: spoken })}>
      <StarRow size={size} fill="none" />
      <View className="absolute overflow-hidden" style={{ width: size * rating }}>
        <StarRow size={size} fill={COLORS.star} />
      </View>
    </View>
  );
}
