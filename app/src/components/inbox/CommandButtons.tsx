import type { Thread } from '@home-care-crm/core/conversations/thread';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';
import { COMMAND_ICONS, commandsFor, type Command, type RunCommand } from './commands';

interface CommandButtonsProps {
  threads: Thread[];
  /** Those of them that make sense get a button; the rest are under More. */
  wanted: Command[];
  run: RunCommand;
}

export function CommandButtons({ threads, wanted, run }: CommandButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {commandsFor(threads)
        .filter(command => wanted.includes(command))
        .map(command => (
          <IconButton
            key={command}
            variant="glyph"
            icon={COMMAND_ICONS[command]}
            label={t(`inbox.action.${command}`)}
            onPress={() => run(command, threads)}
          />
        ))}
      <IconButton
        variant="glyph"
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={() => run('menu', threads)}
      />
    </>
  );
}
