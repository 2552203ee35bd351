import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { Dimensions } from 'react-native';
import { BREAKPOINTS } from '../theme/tokens';
import type { StackParams, TabRoutes, ThreadParams } from './routes';

// Plain functions, so that an alert or a ringing call can navigate as a screen does.

export const navigationRef = createNavigationContainerRef<StackParams>();

type Destination = {
  [Name in keyof StackParams]: undefined extends StackParams[Name]
    ? [name: Name, params?: StackParams[Name]]
    : [name: Name, params: StackParams[Name]];
}[keyof StackParams];

/** Puts a screen on top of the one in view. A second tap does not stack it twice. */
export function openScreen(...[name, params]: Destination): void {
  const shown = navigationRef.getCurrentRoute();
  if (shown?.name === name && JSON.stringify(shown.params) === JSON.stringify(params)) return;
  navigationRef.dispatch(StackActions.push(name, params));
}

/** Swaps the screen in view, as a form does for the record that it made. */
export function replaceScreen(...[name, params]: Destination): void {
  navigationRef.dispatch(StackActions.replace(name, params));
}

/** Goes to a tab, closing whatever is stacked over it. */
export function openTab<Name extends keyof TabRoutes>(
  screen: Name,
  params?: TabRoutes[Name],
): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen, params }));
}

/** Beside the list when the inbox is in view at a desk, otherwise as a screen of its own. */
export function openThread(params: ThreadParams): void {
  const atDesk = Dimensions.get('window').width >= BREAKPOINTS.desk;
  const shown: string | undefined = navigationRef.getCurrentRoute()?.name;
  if (atDesk && shown === 'Inbox') openTab('Inbox', params);
  else openScreen('Thread', params);
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else navigationRef.resetRoot();
}
