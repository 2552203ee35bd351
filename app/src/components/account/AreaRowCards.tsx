import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import type { AreaRow } from '../../navigation/area';
import { useAreaRows } from '../../navigation/areaRows';
import { openScreen } from '../../navigation/navigate';
import { RowCard } from '../common/Card';
import { Row } from '../common/Row';

const cardOf = (row: AreaRow): number => Math.floor(row.order / 100);

/** The rows that the app's areas put in the Menu or in Settings. */
export function AreaRowCards({ list }: { list: 'menuRows' | 'settingsRows' }): ReactElement[] {
  const { t } = useTranslation();
  const account = useAccount();
  const rows = useAreaRows(list);
  return [...new Set(rows.map(cardOf))].map(card => (
    <RowCard key={card}>
      {rows
        .filter(row => cardOf(row) === card)
        .map(({ route, label, icon, value }) => (
          <Row
            key={route}
            icon={icon}
            label={t(label)}
            value={value && (value(account) ?? t('common.notSet'))}
            onPress={() => openScreen(route)}
          />
        ))}
    </RowCard>
  ));
}
