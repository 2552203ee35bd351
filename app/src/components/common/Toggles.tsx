import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../../theme/tokens';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

/** The round tick alone, for a row that is itself the checkbox. */
export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  return checked ? (
    <Icon name="check-circle" size={24} color="primary" />
  ) : (
    <Icon name="circle-outline" size={24} color="quiet" />
  );
}

interface ToggleRowProps extends Omit<RowProps, 'onPress' | 'trailing'> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function SwitchRow({ checked, onChange, ...row }: ToggleRowProps): ReactElement {
  const track = checked ? 'items-end bg-primary' : 'items-start bg-quiet';
  return (
    <Row
      role="switch"
      aria-checked={checked}
      trailing={
        <View className={`w-12 rounded-full p-0.5 ${track} ${row.disabled ? 'opacity-40' : ''}`}>
          <View className="h-6 w-6 rounded-full bg-white" style={SHADOWS.card} />
        </View>
      }
      onPress={() => onChange(!checked)}
      {...row}
    />
  );
}
