import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { formatDateTime } from '../../i18n/formats';
import { useLanguage } from '../../i18n/language';
import { COLORS } from '../../theme/tokens';
import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { fieldBox, FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { FieldButton } from './Select';

/** Android has one dialog for the day and another for the time. */
function DialogField({ value, onChange, timeZone, ...words }: DateTimeFieldProps): ReactElement {
  const ask = (mode: 'date' | 'time', from: Date, then: (picked: Date) => void): void =>
    DateTimePickerAndroid.open({
      mode,
      value: from,
      timeZoneName: timeZone,
      onValueChange: (_event, picked) => then(picked),
    });
  return (
    <FieldButton
      {...words}
      icon="calendar-clock-outline"
      text={formatDateTime(value, timeZone)}
      onPress={() =>
        ask('date', new Date(value), day => ask('time', day, time => onChange(time.toISOString())))
      }
    />
  );
}

function InlineField({ value, onChange, timeZone, ...words }: DateTimeFieldProps): ReactElement {
  const language = useLanguage();
  return (
    <FieldFrame {...words}>
      <View className={fieldBox(words)}>
        <Icon name="calendar-clock-outline" />
        <DateTimePicker
          accessibilityLabel={words.label}
          mode="datetime"
          display="compact"
          locale={language}
          accentColor={COLORS.primary}
          timeZoneName={timeZone}
          value={new Date(value)}
          onValueChange={(_event, picked) => onChange(picked.toISOString())}
        />
      </View>
    </FieldFrame>
  );
}

export const DateTimeField = Platform.OS === 'android' ? DialogField : InlineField;
