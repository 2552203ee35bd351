import type { Thread } from '@home-care-crm/core/conversations/thread';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useShortcuts, type Shortcuts } from '../../hooks/inbox/useShortcuts';
import { focusComposer } from '../../hooks/thread/composerFocus';
import { pressToastAction } from '../common/Toasts';
import { firstCommand, type Command } from './commands';
import { openRow, type InboxWork } from './useInboxWork';

interface InboxKeysOptions {
  work: InboxWork;
  openId: string | undefined;
  reveal: (index: number) => void;
  more: Shortcuts;
}

/** Keys act on the selected rows, or else on the open thread. */
export function useInboxKeys({ work, openId, reveal, more }: InboxKeysOptions): void {
  const queryClient = useQueryClient();
  const { rows, selection, run } = work;
  const place = rows.findIndex(row => row.id === openId);

  function step(by: number): void {
    const index = place < 0 ? 0 : place + by;
    const row = rows[index];
    if (!row) return;
    openRow(row);
    reveal(index);
  }

  function openOne(): Thread[] {
    const thread = rows[place] ?? queryClient.getQueryData<Thread>(['thread', openId]);
    return thread ? [thread] : [];
  }

  function act(...wanted: Command[]): void {
    const threads = selection.threads.length > 0 ? selection.threads : openOne();
    const command = firstCommand(threads, ...wanted);
    if (command) run(command, threads);
  }

  useShortcuts(
    {
      j: () => step(1),
      k: () => step(-1),
      r: focusComposer,
      e: () => act('close', 'reopen'),
      a: () => act('assign'),
      s: () => act('snooze', 'wake'),
      u: () => act('unread', 'read'),
      x: () => run('select', openOne()),
      z: pressToastAction,
      escape: selection.clear,
      ...more,
    },
    useIsFocused(),
  );
}
