import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../common/Chip';
import { FieldFrame } from '../../common/FieldFrame';

interface ChipsFieldProps<Value> {
  label: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of a few choices, all in view. */
export function ChipsField<Value extends string>({
  label,
  values,
  labelOf,
  value: chosen,
  onChange,
}: ChipsFieldProps<Value>): ReactElement {
  return (
    <FieldFrame label={label}>
      <View role="group" aria-label={label} className="-my-1.5">
        <ChipRow wrap>
          {values.map(value => (
            <Chip
              key={value}
              label={labelOf(value)}
              selected={value === chosen}
              onPress={() => onChange(value)}
            />
          ))}
        </ChipRow>
      </View>
    </FieldFrame>
  );
}
