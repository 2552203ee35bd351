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
import { AppText } from './AppText';
import { Button } from './Button';
import { DateTimeField } from './DateTimeField';
import { Row } from './Row';
import { Sheet } from './Sheet';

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

interface LaterSheetProps {
  title: string;
  hint: string;
  confirmLabel: string;
  onChoose: (until: IsoTime) => void;
  onClose: () => void;
}

/** Asks for a moment in the future: a usual one in a tap, or any other. */
export function LaterSheet({
  title,
  hint,
  confirmLabel,
  onChoose,
  onClose,
}: LaterSheetProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [picked, setPicked] = useState<IsoTime | null>(null);
  const isPast = picked !== null && Date.parse(picked) <= now;

  function choose(until: IsoTime): void {
    onClose();
    onChoose(until);
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      <AppText variant="small" color="secondary" className="px-4 pb-2">
        {hint}
      </AppText>
      {PRESETS.map(({ key, icon, after }) => (
        <Row
          key={key}
          icon={icon}
          label={t(`common.later.${key}`)}
          value={formatDateTime(after(now))}
          trailing={null}
          onPress={() => choose(after(now).toISOString())}
        />
      ))}
      {picked === null ? (
        <Row
          icon="calendar-edit"
          label={t('common.later.pick')}
          onPress={() => setPicked(tomorrowMorning(now).toISOString())}
        />
      ) : (
        <View className="gap-3 px-4 py-2">
          <DateTimeField
            label={t('common.later.pick')}
            value={picked}
            error={isPast ? t('common.later.past') : undefined}
            onChange={setPicked}
          />
          <Button label={confirmLabel} disabled={isPast} onPress={() => choose(picked)} />
        </View>
      )}
    </Sheet>
  );
}
