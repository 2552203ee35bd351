import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useDeviceState } from '../hooks/useDeviceState';
import { COLORS } from '../theme/tokens';
import { AppFrame } from './AppFrame';
import { AreasContext } from './areaRows';
import { linking } from './linking';
import { MainTabs } from './MainTabs';
import { navigationRef } from './navigate';
import { APP_AREAS, SCREENS, type NamedScreen } from './registry';
import { ScreenGate } from './ScreenGate';
import { SignedInServices } from './SignedInServices';
import { isTab } from './tabs';

const Stack = createNativeStackNavigator();

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLORS.primary, background: COLORS.page },
};

function screensFor(...access: NamedScreen['access'][]): ReactElement[] {
  return SCREENS.filter(screen => access.includes(screen.access) && !isTab(screen.name)).map(
    ({ name, component }) => <Stack.Screen key={name} name={name} component={component} />,
  );
}

export function RootNavigator(): ReactElement {
  const userId = useDeviceState(state => state.session.account?.user.id);
  return (
    <AreasContext value={APP_AREAS}>
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        theme={THEME}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator
          // A link that was opened while signed out is followed after signing in.
          UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
          screenOptions={{ headerShown: false }}
          layout={({ state, children }) => <AppFrame state={state}>{children}</AppFrame>}
          screenLayout={({ route, children }) => (
            <ScreenGate name={route.name}>{children}</ScreenGate>
          )}
        >
          <Stack.Group navigationKey={userId ?? 'signed-out'}>
            {userId && <Stack.Screen name="Tabs" component={MainTabs} />}
            {userId ? screensFor(undefined, 'admin') : screensFor('signedOut')}
            {screensFor('anyone')}
          </Stack.Group>
        </Stack.Navigator>
        {userId && <SignedInServices key={userId} />}
      </NavigationContainer>
    </AreasContext>
  );
}
