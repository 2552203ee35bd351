import type { Account } from '@home-care-crm/core/accounts/types';
import { createContext, useContext } from 'react';
import { useAccount } from '../hooks/useAccount';
import type { Area, AreaRow } from './area';

/** The areas import their screens, so a screen that lists the areas is handed them. */
export const AreasContext = createContext<Area[]>([]);

function isShown(row: AreaRow, account: Account, areas: Area[]): boolean {
  const adminOnly = areas.some(area => area.screens?.[row.route]?.access === 'admin');
  return (!adminOnly || account.user.role === 'admin') && (row.shownWhen?.(account) ?? true);
}

/** The rows of the Menu or of Settings that this person may use, in order. */
export function useAreaRows(list: 'menuRows' | 'settingsRows'): AreaRow[] {
  const account = useAccount();
  const areas = useContext(AreasContext);
  return areas
    .flatMap(area => area[list] ?? [])
    .filter(row => isShown(row, account, areas))
    .sort((first, second) => first.order - second.order);
}
