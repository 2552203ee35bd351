import type { Thread } from '@home-care-crm/core/conversations/thread';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRowAttention } from '../../hooks/inbox/useRowAttention';
import { SHADOWS } from '../../theme/tokens';
import { Avatar } from '../common/Avatar';
import { CheckMark } from '../common/Toggles';
import { Touchable } from '../common/Touchable';
import { CommandButtons } from './CommandButtons';
import { commandsFor, firstCommand, type Command, type RunCommand } from './commands';
import { badgeOf } from './rowFacts';
import { RowText } from './RowText';
import { SwipeableRow } from './SwipeableRow';
import { useRowFacts } from './useRowFacts';

const ON_HOVER: Command[] = ['close', 'reopen', 'snooze', 'wake'];

interface InboxRowProps {
  thread: Thread;
  now: number;
  /** Its thread is shown beside the list. */
  isOpen: boolean;
  /** Undefined unless rows are being selected. */
  checked: boolean | undefined;
  search: string | undefined;
  run: RunCommand;
  onOpen: (thread: Thread) => void;
}

function faceOf(unread: boolean, marked: boolean): string {
  const calm = unread ? 'border-info-line' : 'border-white';
  const frame = marked
    ? 'border-2 border-primary px-2.5 py-1.5'
    : `border px-[11px] py-[7px] ${calm}`;
  return `${frame} ${unread ? 'bg-info-soft' : 'bg-white'}`;
}

export const InboxRow = memo(function InboxRow({
  thread,
  now,
  isOpen,
  checked,
  search,
  run,
  onOpen,
}: InboxRowProps): ReactElement {
  const { t } = useTranslation();
  const facts = useRowFacts(thread, now, isOpen);
  const command = (name: Command | 'menu'): void => run(name, [thread]);
  const { attended, watchers } = useRowAttention(() => command('menu'));
  const selecting = checked !== undefined;
  const unread = thread.unreadCount > 0;

  return (
    <SwipeableRow
      enabled={!selecting}
      toLeft={firstCommand([thread], 'close', 'reopen')}
      toRight={firstCommand([thread], 'snooze', 'wake')}
      onCommand={command}
    >
      <View className="justify-center" {...watchers}>
        <Touchable
          feel="card"
          role={selecting ? 'checkbox' : 'button'}
          aria-label={facts.spoken}
          aria-checked={checked}
          aria-current={isOpen || undefined}
          accessibilityActions={commandsFor([thread]).map(name => ({
            name,
            label: t(`inbox.action.${name}`),
          }))}
          onAccessibilityAction={event => command(event.nativeEvent.actionName as Command)}
          className={`min-h-[84px] flex-row items-center gap-3 rounded-2xl ${faceOf(unread, checked ?? isOpen)}`}
          style={SHADOWS.card}
          onPress={() => (selecting ? command('select') : onOpen(thread))}
          onLongPress={() => command(selecting ? 'select' : 'menu')}
        >
          {selecting ? (
            <View className="h-11 w-11 items-center justify-center">
              <CheckMark checked={checked} />
            </View>
          ) : (
            <Avatar
              name={facts.name}
              badge={thread.lastMessage ? badgeOf(thread.lastMessage) : undefined}
            />
          )}
          <RowText facts={facts} unread={unread} foundBy={thread.hit && search} />
        </Touchable>
        {attended && !selecting && (
          <>
            <Touchable
              aria-label={t('inbox.row.select', { name: facts.name })}
              className="absolute left-3 h-11 w-11 items-center justify-center rounded-full bg-white web:[&:not(:hover):not(:focus-visible)]:!opacity-0"
              onPress={() => command('select')}
            >
              <CheckMark checked={false} />
            </Touchable>
            <View className="absolute -top-1 right-1 flex-row">
              <View
                className="absolute inset-x-0 inset-y-2 rounded-full border border-line bg-white"
                style={SHADOWS.card}
              />
              <CommandButtons threads={[thread]} wanted={ON_HOVER} run={run} />
            </View>
          </>
        )}
      </View>
    </SwipeableRow>
  );
});
