import type { Thread } from '@home-care-crm/core/conversations/thread';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Toasts } from '../../src/components/common/Toasts';
import { InboxPane } from '../../src/components/inbox/InboxPane';
import { markMatches } from '../../src/components/inbox/rowFacts';
import { applyLanguage } from '../../src/i18n/language';
import { acceptThread, forgetThreads } from '../../src/services/inbox/inboxCache';
import { answerRequests, type Reply, type SeenRequest } from '../support/answerRequests';
import { renderSignedIn } from '../support/renderSignedIn';
import { sampleThread } from './sampleThread';

jest.mock('../../src/components/alerts/NotificationsBanner', () => ({
  NotificationsBanner: () => null,
}));

const waiting = sampleThread('Dana', { unreadCount: 2, waitingSince: '2027-01-06T14:00:00.000Z' });

function showInbox(
  items: Thread[],
  onChange: (request: SeenRequest) => Reply = () => null,
): SeenRequest[] {
  const seen = answerRequests(request => {
    if (request.route === 'GET /threads') return [200, { items, nextCursor: null }];
    if (request.route === 'GET /threads/counts') return [200, {}];
    return request.route === 'GET /staff'
      ? [200, { items: [], nextCursor: null }]
      : onChange(request);
  });
  renderSignedIn(
    <>
      <InboxPane openId={undefined} />
      <Toasts />
    </>,
  );
  return seen;
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T14:36:00Z') });
  forgetThreads();
  applyLanguage('en');
});

test('a long press closes a thread, and Undo also restores its wait and unread mark', async () => {
  const closed: Thread = {
    ...waiting,
    status: 'closed',
    unreadCount: 0,
    waitingSince: null,
    version: 2,
  };
  const seen = showInbox([waiting], ({ body }) => [
    200,
    body.status === 'closed' ? closed : { ...waiting, version: 3 },
  ]);

  fireEvent(await screen.findByLabelText(/^Dana, Unread, Text, .*Waiting 36 min$/), 'longPress');
  fireEvent.press(screen.getByText('Close conversation'));
  await waitFor(() => expect(screen.queryByText('Dana')).toBeNull());
  fireEvent.press(await screen.findByText('Undo'));

  expect(await screen.findByText('Waiting 36 min')).toBeTruthy();
  expect(
    seen.filter(({ route }) => route === 'PATCH /threads/Dana').map(({ body }) => body),
  ).toEqual([{ status: 'closed' }, { status: 'open', unread: true, needsReply: true }]);
});

test('a change that the server refuses is taken back, with its reason', async () => {
  showInbox([waiting], () => [409, { error: { code: 'conflict', message: 'Not now.' } }]);

  fireEvent(await screen.findByLabelText(/^Dana/), 'accessibilityAction', {
    nativeEvent: { actionName: 'close' },
  });

  expect(await screen.findByText('Not now.')).toBeTruthy();
  expect(await screen.findByText('Dana')).toBeTruthy();
});

test('a row that arrives under a finger waits until the finger has gone', async () => {
  showInbox([waiting]);
  await screen.findByText('Dana');
  const names = (): unknown[] =>
    screen.getAllByText(/^(Dana|Marcus)$/).map(name => name.children[0]);
  const list = screen.getByLabelText('Conversations');

  fireEvent(list, 'touchStart');
  await act(async () => {
    acceptThread(sampleThread('Marcus', { lastMessageAt: '2027-01-06T14:35:00.000Z' }), 'priya');
    await jest.advanceTimersByTimeAsync(2000);
  });
  expect(names()).toEqual(['Dana']);

  fireEvent(list, 'touchEnd');
  await act(() => jest.advanceTimersByTimeAsync(1100));
  expect(names()).toEqual(['Marcus', 'Dana']);
});

test('a message with no words is described in the language in use', async () => {
  const message = { id: 'm', direction: 'in', snippet: '', authorId: null } as const;
  showInbox([
    sampleThread('Dana', {
      lastMessage: { ...message, channel: 'sms', wordless: { type: 'photos', count: 2 } },
    }),
    sampleThread('Marcus', {
      lastMessage: {
        ...message,
        channel: 'call',
        wordless: { type: 'call', outcome: 'missed', durationSec: 0 },
      },
    }),
  ]);
  expect(await screen.findByText('2 photos')).toBeTruthy();

  act(() => applyLanguage('es'));

  expect(screen.getByText('2 fotos')).toBeTruthy();
  expect(screen.getByText('Llamada perdida')).toBeTruthy();
});

test('a hit starts near the words that were found, whatever their accents', () => {
  const pieces = markMatches('Please tell my mother that José will come on Friday', 'jose fri');

  expect(pieces.map(({ text, found }) => (found ? `[${text}]` : text)).join('')).toBe(
    '…mother that [José] will come on [Friday]',
  );
});
