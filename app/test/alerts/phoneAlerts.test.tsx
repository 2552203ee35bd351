import { STANDARD_PREFERENCES } from '@home-care-crm/core/alerts/preferences';
import type { OwnAlerts } from '@home-care-crm/core/alerts/types';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import UnifiedPush, { type Callback } from 'expo-unified-push';
import { Platform } from 'react-native';
import { NotificationsBanner } from '../../src/components/alerts/NotificationsBanner';
import { pushDevice } from '../../src/services/alerts/pushDevice';
import { answerRequests, type SeenRequest } from '../support/answerRequests';
import { renderSignedIn } from '../support/renderSignedIn';

const FIREBASE = { id: 'own', isInternal: true, isSaved: true };
const PATIENCE = { timeout: 30_000 };
const isIphone = Platform.OS === 'ios';
const mockPhone = {
  permission: { granted: false, canAskAgain: true },
  distributors: [FIREBASE, { id: 'ntfy' }],
  tell: undefined as Callback | undefined,
};

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: () => Promise.resolve(mockPhone.permission),
  requestPermissionsAsync: () => Promise.resolve((mockPhone.permission.granted = true)),
  getDevicePushTokenAsync: () => Promise.resolve({ data: 'abc123' }),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { threadId: 'thread-1' } } } },
  }),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-unified-push', () => ({
  __esModule: true,
  subscribeDistributorMessages: (tell: Callback) => {
    mockPhone.tell = tell;
    return jest.fn();
  },
  default: {
    getDistributors: () => mockPhone.distributors,
    saveDistributor: jest.fn(),
    unregisterDevice: jest.fn(),
    registerDevice: (vapid: string) => {
      const data = { url: `https://ntfy.test/${vapid}`, pubKey: 'pub', auth: 'auth', instance: '' };
      return Promise.resolve(mockPhone.tell?.({ action: 'registered', data }));
    },
  },
}));

function showBanner(reachesIphones = true): SeenRequest[] {
  const alerts: OwnAlerts = {
    preferences: STANDARD_PREFERENCES,
    followsAgency: true,
    publicKey: 'vapid',
    reachesIphones,
  };
  const seen = answerRequests(({ route }) => (route === 'GET /alerts' ? [200, alerts] : [204]));
  renderSignedIn(<NotificationsBanner />);
  return seen;
}

const press = async (name: string): Promise<void> =>
  fireEvent.press(await screen.findByRole('button', { name }, PATIENCE));

beforeEach(() => {
  mockPhone.permission = { granted: false, canAskAgain: true };
  mockPhone.distributors = [FIREBASE, { id: 'ntfy' }];
});

it("asks only on a tap, then registers the phone's own address", async () => {
  const seen = showBanner();
  await press('Turn on');
  await waitFor(() => expect(screen.queryByText('Alerts are off here')).toBeNull(), PATIENCE);
  expect(
    seen.filter(({ route }) => route === 'PUT /alerts/device').map(({ body }) => body),
  ).toEqual([
    isIphone
      ? { service: 'apns', pushToken: 'abc123' }
      : { service: 'webpush', pushToken: 'https://ntfy.test/vapid', p256dh: 'pub', auth: 'auth' },
  ]);
  expect(jest.mocked(UnifiedPush).saveDistributor.mock.calls).toEqual(isIphone ? [] : [['ntfy']]);
});

it('links to system settings when notifications are denied', async () => {
  mockPhone.permission.canAskAgain = false;
  showBanner();
  await press('Open settings');
  expect(screen.getByText('Notifications are blocked')).toBeTruthy();
  expect(openSettings).toHaveBeenCalled();
});

it('gives the steps on a phone that cannot get pushes yet', async () => {
  mockPhone.distributors = [FIREBASE];
  showBanner(false);
  await press('How to fix');
  expect(screen.getByText(isIphone ? /Apple push key/ : /Install a UnifiedPush app/)).toBeTruthy();
});

it('gives its address up, and clears what it shows, on forgetting', async () => {
  await pushDevice.forget();
  const unregister = isIphone
    ? jest.mocked(Notifications.unregisterForNotificationsAsync)
    : jest.mocked(UnifiedPush).unregisterDevice;
  expect(unregister.mock.calls).toHaveLength(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('follows the tap that started an iPhone app; Android follows a link by itself', () => {
  const open = jest.fn();
  pushDevice.onTap(open)();
  expect(open.mock.calls).toEqual(isIphone ? [['thread-1']] : []);
});
