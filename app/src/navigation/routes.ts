import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export interface ThreadParams {
  threadId: string;
  /** Opens at this item, such as a search hit. */
  messageId?: string;
  /** Opens with the cursor in the composer, set to texting. */
  compose?: 'sms';
}

export type TabRoutes = {
  /** At a desk the open thread is shown beside the list. */
  Inbox: Partial<ThreadParams> | undefined;
  Contacts: undefined;
  Reviews: undefined;
  Pipelines: { pipelineId?: string } | undefined;
  Menu: undefined;
};

/** Each file in `areas` adds its screens and their params to this. */
export interface StackRoutes {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
}

export type StackParams = { [Name in keyof StackRoutes]: StackRoutes[Name] };
export type RouteParams = StackParams & TabRoutes;

export interface ScreenProps<Name extends keyof RouteParams> {
  route: RouteProp<RouteParams, Name>;
  navigation: NativeStackNavigationProp<RouteParams, Name>;
}
