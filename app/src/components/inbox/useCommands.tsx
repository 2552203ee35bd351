import type { Thread } from '@home-care-crm/core/conversations/thread';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useThreadActions } from '../../hooks/inbox/useThreadActions';
import { useContactName } from '../../hooks/useContactName';
import { useStableCallback } from '../../hooks/useStableCallback';
import { MenuSheet } from '../common/Sheet';
import { AssignSheet } from './AssignSheet';
import { COMMAND_ICONS, commandsFor, type Command, type RunCommand } from './commands';
import { SnoozeSheet } from './SnoozeSheet';

interface CommandEffects {
  onSelect: (thread: Thread) => void;
  onDone: (command: Command, threads: Thread[]) => void;
}

function sharedAssignee([first, ...rest]: Thread[]): string | null | undefined {
  return rest.every(thread => thread.assigneeId === first?.assigneeId)
    ? first?.assigneeId
    : undefined;
}

/** Runs a command, asking first in a sheet where it needs a person or a time. */
export function useCommands({ onSelect, onDone }: CommandEffects): {
  run: RunCommand;
  sheet: ReactNode;
} {
  const { t } = useTranslation();
  const nameOf = useContactName();
  const actions = useThreadActions();
  const [asking, setAsking] = useState<{
    about: 'menu' | 'assign' | 'snooze';
    threads: Thread[];
  }>();

  const run: RunCommand = useStableCallback((command, threads) => {
    const [first] = threads;
    if (!first) return;
    if (command === 'select') return onSelect(first);
    if (command === 'menu' || command === 'assign' || command === 'snooze') {
      return setAsking({ about: command, threads });
    }
    const perform: Record<typeof command, () => void> = {
      close: () => actions.close(threads),
      reopen: () => actions.reopen(threads),
      wake: () => actions.snooze(threads, null),
      unread: () => actions.setUnread(threads, true),
      read: () => actions.setUnread(threads, false),
      answered: () => actions.needNoReply(threads),
      client: () => actions.makeLead(first.contact, 'client'),
      caregiver: () => actions.makeLead(first.contact, 'caregiver'),
    };
    perform[command]();
    onDone(command, threads);
  });

  if (!asking) return { run, sheet: null };
  const { about, threads } = asking;
  const close = (): void => setAsking(undefined);
  const [only] = threads.length === 1 ? threads : [];
  const sheets = {
    menu: (
      <MenuSheet
        visible
        title={only ? nameOf(only.contact) : t('inbox.selection.count', { count: threads.length })}
        actions={commandsFor(threads).map(command => ({
          icon: COMMAND_ICONS[command],
          label: t(`inbox.action.${command}`),
          onPress: () => run(command, threads),
        }))}
        onClose={close}
      />
    ),
    assign: (
      <AssignSheet
        assigneeId={sharedAssignee(threads)}
        onAssign={assignee => {
          actions.assign(threads, assignee);
          onDone('assign', threads);
        }}
        onClose={close}
      />
    ),
    snooze: (
      <SnoozeSheet
        onSnooze={until => {
          actions.snooze(threads, until);
          onDone('snooze', threads);
        }}
        onClose={close}
      />
    ),
  };
  return { run, sheet: sheets[about] };
}
