import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { SCREENS, type NamedScreen } from './registry';
import type { StackParams } from './routes';
import { isTab } from './tabs';

interface Address {
  path: string;
  parse: Record<string, (ids: string) => string[]>;
}

function pathsOf(screens: NamedScreen[]): Record<string, Address> {
  const pathOf = ({ path, lists = [] }: NamedScreen): Address => ({
    path,
    parse: Object.fromEntries(lists.map(name => [name, (ids: string) => ids.split(',')])),
  });
  return Object.fromEntries(screens.map(screen => [screen.name, pathOf(screen)]));
}

export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/')],
  config: {
    path: 'app',
    // A screen opened by its address has the tabs beneath it, so Back leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: pathsOf(SCREENS.filter(({ name }) => isTab(name))) },
      ...pathsOf(SCREENS.filter(({ name }) => !isTab(name))),
    },
  },
};
