import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Selection } from '../../hooks/inbox/useSelection';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { CommandButtons } from './CommandButtons';
import type { RunCommand } from './commands';

/** Takes the place of the chips, at their height, while rows are selected. */
export function SelectionBar({
  selection,
  run,
}: {
  selection: Selection;
  run: RunCommand;
}): ReactElement {
  const { t } = useTranslation();
  const { threads } = selection;
  return (
    <View role="toolbar" className="flex-row items-center rounded-2xl bg-primary-soft">
      <IconButton
        variant="bare"
        icon="close"
        label={t('inbox.selection.clear')}
        onPress={selection.clear}
      />
      <AppText variant="label" aria-live="polite" numberOfLines={1} className="flex-1">
        {t('inbox.selection.count', { count: threads.length })}
      </AppText>
      <Button
        variant="link"
        label={t('inbox.selection.all')}
        className="px-1"
        onPress={selection.selectAll}
      />
      <CommandButtons threads={threads} wanted={['close', 'reopen', 'assign']} run={run} />
    </View>
  );
}
