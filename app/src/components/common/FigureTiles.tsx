import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../i18n/formats';
import type { ColorName } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';

interface Figure {
  label: string;
  value: number | string;
  color?: ColorName;
}

export function FigureTiles({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <View className="flex-row gap-2">
      {figures.map(({ label, value, color = 'primary' }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="flex-1 items-center px-1 py-3"
        >
          <AppText variant="title" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {typeof value === 'number' ? formatNumber(value) : value}
          </AppText>
          <AppText variant="caption" color="secondary" className="text-center">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}
