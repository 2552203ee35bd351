import type { Account } from '@home-care-crm/core/accounts/types';
import type { LoggedCall } from '@home-care-crm/core/calls/types';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings, openURL } from 'expo-linking';
import { Vibration } from 'react-native';
import { CallOverlay } from '../../src/components/calls/CallOverlay';
import { DialPad } from '../../src/components/calls/DialPad';
import { refreshQueries } from '../../src/services/query/queryClient';
import { PRIYA } from '../support/account';
import { answerRequests, type Reply, type SeenRequest } from '../support/answerRequests';
import { renderSignedIn } from '../support/renderSignedIn';

const mockTrack = { enabled: true, stop: jest.fn() };
const mockCapture = jest.fn();

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
}));
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: mockCapture },
  RTCPeerConnection: class {
    connectionState = 'connected';
    addTrack = jest.fn();
    createOffer = async (): Promise<object> => ({ type: 'offer', sdp: 'the offer' });
    setLocalDescription = jest.fn();
    setRemoteDescription = jest.fn();
    close = jest.fn();
  },
}));

const ON_CARRIER: Account = { ...PRIYA, business: { ...PRIYA.business, line: 'carrier' } };
const RINGING: LoggedCall = {
  id: 'call',
  threadId: 'thread',
  contactId: 'dana',
  contactName: 'Dana Whitlock',
  phone: '+12025550102',
  direction: 'in',
  outcome: null,
  durationSec: 0,
  userId: null,
  userName: null,
  startedAt: '2027-01-04T12:00:00.000Z',
  answeredAt: null,
  endedAt: null,
  failure: null,
  practice: false,
};

function serve(live: LoggedCall[], replies: Record<string, Reply> = {}): SeenRequest[] {
  const usual: Record<string, Reply> = {
    'GET /calls/live': [200, { items: live, nextCursor: null }],
    'POST /calls/audio': [200, { answer: 'the answer' }],
  };
  return answerRequests(({ route }) => replies[route] ?? usual[route] ?? [200, RINGING]);
}

const postsOf = (seen: SeenRequest[]): string[] =>
  seen.map(({ route }) => route).filter(route => route.startsWith('POST'));

function dial(typed: string, account: Account): void {
  renderSignedIn(
    <>
      <DialPad typed={typed} onChange={jest.fn()} />
      <CallOverlay />
    </>,
    { account },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Call' }));
}

beforeEach(() => {
  jest.clearAllMocks();
  mockTrack.enabled = true;
  mockCapture.mockResolvedValue({ getTracks: () => [mockTrack] });
});

it('connects sound before it dials, mutes, and frees the microphone when the call ends', async () => {
  const replies: Record<string, Reply> = {};
  const seen = serve([], replies);
  dial('(202) 555-0102', ON_CARRIER);
  fireEvent.press(await screen.findByRole('switch', { name: 'Mute' }));
  expect(postsOf(seen)).toEqual(['POST /calls/audio', 'POST /calls']);
  expect(mockTrack.enabled).toBe(false);

  replies['GET /calls/call'] = [200, { ...RINGING, endedAt: RINGING.startedAt }];
  await act(() => refreshQueries(['calls']));
  await waitFor(() => expect(mockTrack.stop).toHaveBeenCalled());
  expect(screen.queryByRole('button', { name: 'Hang up' })).toBeNull();
});

it('places no call without the microphone, and links to the settings', async () => {
  const seen = serve([]);
  mockCapture.mockRejectedValue(new Error('Permission denied'));
  dial('(202) 555-0102', ON_CARRIER);
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();
  expect(postsOf(seen)).toEqual([]);
});

it('does not ask for the microphone for a practice call', async () => {
  const seen = serve([]);
  dial('(202) 555-0102', PRIYA);
  await screen.findByRole('button', { name: 'Hang up' });
  expect(postsOf(seen)).toEqual(['POST /calls']);
  expect(mockCapture).not.toHaveBeenCalled();
});

it("hands an emergency number to the phone's own dialer", async () => {
  const seen = serve([]);
  dial('911', ON_CARRIER);
  await waitFor(() => expect(openURL).toHaveBeenCalledWith('tel:911'));
  expect(postsOf(seen)).toEqual([]);
});

it('rings, and frees the microphone when a colleague was quicker', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  const taken = { error: { code: 'call_taken', message: 'A colleague answered.' } };
  serve([RINGING], { 'POST /calls/call/answer': [409, taken] });
  renderSignedIn(<CallOverlay />, { account: ON_CARRIER });
  fireEvent.press(await screen.findByRole('button', { name: 'Answer' }));
  expect(vibrate).toHaveBeenCalled();
  await waitFor(() => expect(mockTrack.stop).toHaveBeenCalled());
  expect(screen.queryByRole('button', { name: 'Hang up' })).toBeNull();
});
