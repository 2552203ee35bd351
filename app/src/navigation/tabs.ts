import type { NavigationState } from '@react-navigation/native';
import type { IconName } from '../components/common/Icon';
import type { TabRoutes } from './routes';

export type TabName = keyof TabRoutes;

export const TAB_ICONS: Record<TabName, { idle: IconName; selected: IconName }> = {
  Inbox: { idle: 'inbox-outline', selected: 'inbox' },
  Contacts: { idle: 'account-multiple-outline', selected: 'account-multiple' },
  Reviews: { idle: 'star-outline', selected: 'star' },
  Pipelines: { idle: 'view-column-outline', selected: 'view-column' },
  Menu: { idle: 'menu', selected: 'menu' },
};

export const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];

export const isTab = (name: string): name is TabName => name in TAB_ICONS;

/** The tab over which the stack's other screens lie. */
export function tabBeneath({ routes }: NavigationState): TabName {
  const tabs = routes[0]?.state;
  const name = tabs?.routes[tabs.index ?? tabs.routes.length - 1]?.name;
  return name && isTab(name) ? name : 'Inbox';
}
