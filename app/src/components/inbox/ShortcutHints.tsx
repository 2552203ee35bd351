import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';

const SHORTCUTS = [
  ['J', 'inbox.keys.next'],
  ['K', 'inbox.keys.previous'],
  ['R', 'inbox.keys.reply'],
  ['E', 'inbox.action.close'],
  ['A', 'inbox.action.assign'],
  ['S', 'inbox.action.snooze'],
  ['U', 'inbox.action.unread'],
  ['X', 'inbox.action.select'],
  ['Z', 'common.undo'],
  ['C', 'inbox.compose.title'],
  ['/', 'common.search'],
  ['Esc', 'inbox.keys.leave'],
] as const;

const HINTS = [
  [['J', 'K'], 'move'],
  [['R'], 'reply'],
  [['E'], 'close'],
  [['?'], 'title'],
] as const;

export function KeyCap({ name }: { name: string }): ReactElement {
  return (
    <View className="min-w-5 items-center rounded-md border border-line bg-white px-1 py-px">
      <AppText variant="caption" color="secondary">
        {name}
      </AppText>
    </View>
  );
}

export function ShortcutBar({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      feel="row"
      aria-label={t('inbox.keys.title')}
      className="min-h-12 flex-row flex-wrap content-center items-center justify-center gap-x-3 border-t border-line web:!-outline-offset-2"
      onPress={onPress}
    >
      {HINTS.map(([keys, meaning]) => (
        <View key={meaning} className="flex-row items-center gap-1">
          {keys.map(key => (
            <KeyCap key={key} name={key} />
          ))}
          <AppText variant="caption" color="secondary">
            {t(`inbox.keys.${meaning}`)}
          </AppText>
        </View>
      ))}
    </Touchable>
  );
}

export function ShortcutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible padded title={t('inbox.keys.title')} onClose={onClose}>
      {SHORTCUTS.map(([key, meaning]) => (
        <View key={key} className="flex-row items-center justify-between gap-3">
          <AppText variant="small" className="shrink">
            {t(meaning)}
          </AppText>
          <KeyCap name={key} />
        </View>
      ))}
    </Sheet>
  );
}
