import type { IsoTime } from '@home-care-crm/core/common/types';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { nextMonday } from 'date-fns/nextMonday';
import { set } from 'date-fns/set';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { formatDateTime } from '../../i18n/formats';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DateTimeField } from '../common/DateTimeField';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';

const morningOf = (day: Date): Date =>
  set(day, { hours: 8, minutes: 0, seconds: 0, milliseconds: 0 });
const tomorrowMorning = (now: number): Date => morningOf(addDays(now, 1));

const PRESETS = [
  { key: 'hour', icon: 'clock-outline', after: (now: number) => addHours(now, 1) },
  { key: 'later', icon: 'clock-fast', after: (now: number) => addHours(now, 3) },
  { key: 'tomorrow', icon: 'weather-sunset-up', after: tomorrowMorning },
  {
    key: 'nextWeek',
    icon: 'calendar-arrow-right',
    after: (now: number) => morningOf(nextMonday(now)),
  },
] as const;

interface SnoozeSheetProps {
  onSnooze: (until: IsoTime) => void;
  onClose: () => void;
}

export function SnoozeSheet({ onSnooze, onClose }: SnoozeSheetProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [picked, setPicked] = useState<IsoTime | null>(null);
  const isPast = picked !== null && Date.parse(picked) <= now;

  function choose(until: IsoTime): void {
    onClose();
    onSnooze(until);
  }

  return (
    <Sheet visible title={t('inbox.snooze.title')} onClose={onClose}>
      <AppText variant="small" color="secondary" className="px-4 pb-2">
        {t('inbox.snooze.hint')}
      </AppText>
      {PRESETS.map(({ key, icon, after }) => (
        <Row
          key={key}
          icon={icon}
          label={t(`inbox.snooze.${key}`)}
          value={formatDateTime(after(now))}
          trailing={null}
          onPress={() => choose(after(now).toISOString())}
        />
      ))}
      {picked === null ? (
        <Row
          icon="calendar-edit"
          label={t('inbox.snooze.pick')}
          onPress={() => setPicked(tomorrowMorning(now).toISOString())}
        />
      ) : (
        <View className="gap-3 px-4 py-2">
          <DateTimeField
            label={t('inbox.snooze.pick')}
            value={picked}
            error={isPast ? t('inbox.snooze.past') : undefined}
            onChange={setPicked}
          />
          <Button
            label={t('inbox.action.snooze')}
            disabled={isPast}
            onPress={() => choose(picked)}
          />
        </View>
      )}
    </Sheet>
  );
}
