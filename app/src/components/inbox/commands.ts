import type { Thread } from '@home-care-crm/core/conversations/thread';
import { isUnknownNumber } from '../../hooks/inbox/useThreadActions';
import type { IconName } from '../common/Icon';

/** What can be done to rows, whether by swipe, menu, hover, key or selection. */
export const COMMAND_ICONS = {
  client: 'account-heart-outline',
  caregiver: 'hand-heart-outline',
  close: 'check',
  reopen: 'inbox-arrow-up-outline',
  snooze: 'clock-outline',
  wake: 'alarm-off',
  assign: 'account-arrow-right-outline',
  unread: 'email-mark-as-unread',
  read: 'email-open-outline',
  answered: 'comment-check-outline',
  select: 'check-circle-outline',
} satisfies Record<string, IconName>;

export type Command = keyof typeof COMMAND_ICONS;
export type RunCommand = (command: Command | 'menu', threads: Thread[]) => void;

const isOpen = (thread: Thread): boolean => thread.status === 'open';

/** Those that make sense for these threads, in the order of the menu. */
export function commandsFor(threads: Thread[]): Command[] {
  const isSingle = threads.length === 1;
  const isLead = isSingle && threads.every(({ contact }) => isUnknownNumber(contact));
  const anyUnread = threads.some(thread => thread.unreadCount > 0);
  const allSnoozed = threads.every(thread => isOpen(thread) && thread.snoozedUntil);
  const applies: Record<Command, boolean> = {
    client: isLead,
    caregiver: isLead,
    close: threads.some(isOpen),
    reopen: !threads.some(isOpen),
    snooze: threads.every(isOpen) && !allSnoozed,
    wake: allSnoozed,
    assign: true,
    unread: !anyUnread,
    read: anyUnread,
    answered: threads.some(thread => thread.waitingSince),
    select: isSingle,
  };
  return (Object.keys(COMMAND_ICONS) as Command[]).filter(command => applies[command]);
}

/** The first of `wanted` that makes sense, such as Close or else Reopen. */
export function firstCommand(threads: Thread[], ...wanted: Command[]): Command | undefined {
  const possible = commandsFor(threads);
  return wanted.find(command => possible.includes(command));
}
