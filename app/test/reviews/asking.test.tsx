import type { Account } from '@home-care-crm/core/accounts/types';
import type { InvitePreview, Recipient } from '@home-care-crm/core/reviews/invites';
import { DEFAULT_TEMPLATES } from '@home-care-crm/core/reviews/inviteText';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { AskForReviewSheet } from '../../src/components/reviews/AskForReviewSheet';
import { QrPanel } from '../../src/components/reviews/results/QrPanel';
import { printPage } from '../../src/services/reviews/printPage';
import { PRIYA } from '../support/account';
import { answerRequests, type SeenRequest } from '../support/answerRequests';
import { renderSignedIn } from '../support/renderSignedIn';

jest.mock('expo-print', () => ({ printAsync: jest.fn(() => Promise.resolve()) }));

const LINK = 'https://reviews.example/maple';
const account: Account = { ...PRIYA, business: { ...PRIYA.business, reviewLink: LINK } };

const DANA: Recipient = {
  id: 'dana',
  threadId: 'thread',
  name: 'Dana Whitlock',
  named: true,
  phone: '+12025550118',
  type: 'client',
  language: 'en',
  obstacle: null,
  cautions: [],
  text: 'Hi Dana, please review us.',
};

function ask(preview: Partial<InvitePreview>, onClose = jest.fn()): SeenRequest[] {
  const answers: Record<string, unknown> = {
    'GET /review-templates': DEFAULT_TEMPLATES,
    'POST /review-invites/preview': {
      recipients: [DANA],
      opensAt: null,
      countsClicks: true,
      ...preview,
    },
    'POST /review-invites': { invites: [{}], skipped: [] },
  };
  const seen = answerRequests(({ route }) => [200, answers[route]]);
  renderSignedIn(<AskForReviewSheet visible contactId="dana" onClose={onClose} />, { account });
  return seen;
}

describe('asking one person', () => {
  it('waits for the morning by default at night, with the templates that were previewed', async () => {
    const onClose = jest.fn();
    const seen = ask({ opensAt: '2027-01-07T13:00:00.000Z' }, onClose);
    fireEvent.press(await screen.findByRole('button', { name: /Send at 8:00/ }));
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(seen.find(({ route }) => route === 'POST /review-invites')?.body).toEqual({
      contactIds: ['dana'],
      template: DEFAULT_TEMPLATES.en,
      spanishTemplate: DEFAULT_TEMPLATES.es,
      sendNow: false,
    });
  });

  it.each<[Partial<Recipient>, RegExp, boolean]>([
    [{ obstacle: { reason: 'paused', cause: 'bereavement' } }, /Paused for a bereavement/, true],
    [{ text: 'x'.repeat(1601) }, /over 1,600 characters/, true],
    [{ cautions: [{ type: 'caregiver' }] }, /forbid employees/, false],
  ])('says what is the matter (%#)', async (change, words, disabled) => {
    ask({ recipients: [{ ...DANA, ...change }] });
    await screen.findByText(words);
    expect(screen.getByRole('button', { name: 'Send invitation', disabled })).toBeTruthy();
  });
});

describe('the poster on a phone', () => {
  it('goes to the system’s print dialog in both languages', () => {
    renderSignedIn(<QrPanel link={LINK} />, { account });
    fireEvent.press(screen.getByRole('button', { name: 'Print' }));
    const [options] = jest.mocked(printAsync).mock.lastCall ?? [];
    expect(options?.html).toMatch(/How is Maple Home Care doing[^]*<path d="M4 4h1[^]*Qué opina/);
  });

  it('takes a dismissed dialog for no failure', async () => {
    jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await expect(printPage('')).resolves.toBeUndefined();
    jest.mocked(printAsync).mockRejectedValueOnce(new Error('No printer'));
    await expect(printPage('')).rejects.toThrow('No printer');
  });
});
