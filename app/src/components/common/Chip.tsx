import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { formatNumber } from '../../i18n/formats';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  count?: number;
  /** Leave out for a chip that opens something rather than being on or off. */
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  count,
  selected,
  icon,
  trailingIcon,
  ...touchable
}: ChipProps): ReactElement {
  const ink = selected ? 'white' : 'secondary';
  const face = selected ? 'border-primary bg-primary' : 'border-line bg-white';
  return (
    <Touchable
      aria-label={count ? `${label} ${count}` : label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      className="min-h-11 min-w-11 justify-center rounded-full"
      {...touchable}
    >
      <View
        className={`min-h-8 flex-row items-center justify-center gap-1.5 rounded-full border px-2.5 ${face}`}
      >
        {icon && <Icon name={icon} size={16} color={ink} />}
        <AppText variant={selected ? 'label' : 'small'} color={ink}>
          {label}
        </AppText>
        {count ? (
          <AppText variant="label" color={selected ? 'white' : 'ink'}>
            {formatNumber(count)}
          </AppText>
        ) : null}
        {trailingIcon && <Icon name={trailingIcon} size={16} color={ink} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways through the screen's gutters, or wraps. */
export function ChipRow({ wrap, children }: { wrap?: boolean; children: ReactNode }): ReactElement {
  if (wrap) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
