import { TZDate } from '@date-fns/tz';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { fieldBox, FieldFrame } from './FieldFrame';

const WALL_CLOCK = /^(\d{4})-(\d\d)-(\d\d)T(\d\d):(\d\d)/;

export function DateTimeField({
  value,
  onChange,
  timeZone,
  ...words
}: DateTimeFieldProps): ReactElement {
  // While it is being typed the field may hold half a date, which is no moment at all.
  const [typed, setTyped] = useState<string | null>(null);

  function take(text: string): void {
    setTyped(text);
    const [, year, month, day, hour, minute] = WALL_CLOCK.exec(text) ?? [];
    if (!(year && month && day && hour && minute)) return;
    const moment = new TZDate(+year, +month - 1, +day, +hour, +minute, timeZone);
    onChange(new Date(moment.getTime()).toISOString());
  }

  return (
    <FieldFrame {...words}>
      <View className={`${fieldBox({ ...words, focused: typed !== null })} pr-5`}>
        <input
          type="datetime-local"
          max="9999-12-31T23:59"
          aria-label={words.label}
          aria-invalid={Boolean(words.error)}
          className="min-h-[50px] min-w-0 flex-1 border-0 bg-transparent text-base font-medium text-ink"
          value={typed ?? new TZDate(value, timeZone).toISOString().slice(0, 16)}
          onChange={event => take(event.target.value)}
          onFocus={event => setTyped(event.target.value)}
          onBlur={() => setTyped(null)}
        />
      </View>
    </FieldFrame>
  );
}
