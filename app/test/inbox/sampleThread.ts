import type { Thread } from '@home-care-crm/core/conversations/thread';

/** An open, read thread whose last message is a text from a client. */
export function sampleThread(id: string, own: Partial<Thread> = {}): Thread {
  const createdAt = '2027-01-06T14:00:00.000Z';
  return {
    id,
    businessId: 'maple',
    contactId: `contact-${id}`,
    contact: {
      id: `contact-${id}`,
      businessId: 'maple',
      threadId: id,
      name: id,
      named: true,
      phone: '+12025550118',
      email: null,
      type: 'client',
      tags: [],
      smsOptOut: false,
      optOutBy: null,
      language: 'en',
      practice: false,
      createdAt,
    },
    assigneeId: null,
    status: 'open',
    lastMessageAt: createdAt,
    lastMessage: {
      id: `text-${id}`,
      channel: 'sms',
      direction: 'in',
      snippet: 'Hello',
      authorId: null,
    },
    unreadCount: 0,
    unreadSince: null,
    waitingSince: null,
    snoozedUntil: null,
    hasFailure: false,
    channels: ['sms'],
    version: 1,
    ...own,
  };
}
