import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type {
  NavigationAction,
  ParamListBase,
  Router,
  TabNavigationState,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useLayout } from '../hooks/useLayout';
import { COLORS } from '../theme/tokens';
import { SCREENS } from './registry';
import type { TabRoutes } from './routes';
import { ScreenGate } from './ScreenGate';
import { TabBar } from './TabBar';
import { TAB_NAMES } from './tabs';

type TabsState = TabNavigationState<ParamListBase>;

const Tabs = createBottomTabNavigator();
const TAB_SCREENS = TAB_NAMES.flatMap(tab => SCREENS.filter(({ name }) => name === tab));

const openThreadOf = ({ routes, index }: TabsState): string | undefined =>
  (routes[index]?.params as TabRoutes['Inbox'])?.threadId;

/** Each thread opened beside the list is a step that Back undoes. */
function withThreadHistory<Action extends NavigationAction>(
  router: Router<TabsState, Action>,
): Partial<Router<TabsState, Action>> {
  return {
    getStateForAction(state, action, options) {
      const next = router.getStateForAction(state, action, options);
      if (next?.stale !== false || action.type !== 'NAVIGATE') return next;
      const isStep = next.index === state.index && openThreadOf(next) !== openThreadOf(state);
      return isStep ? { ...next, history: [...state.history, ...next.history.slice(-1)] } : next;
    },
  };
}

export function MainTabs(): ReactElement {
  const { isDesk } = useLayout();
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      UNSTABLE_router={withThreadHistory}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: COLORS.page } }}
      screenLayout={({ route, children }) => <ScreenGate name={route.name}>{children}</ScreenGate>}
      tabBar={({ state }) => !isDesk && <TabBar selected={TAB_NAMES[state.index]} />}
    >
      {TAB_SCREENS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
