import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabButton } from './TabButton';
import { TAB_NAMES, type TabName } from './tabs';

export function TabBar({ selected }: { selected?: TabName }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      aria-label={t('shell.sections')}
      className="flex-row border-t border-line bg-white"
      style={{ paddingBottom: bottom }}
    >
      {TAB_NAMES.map(tab => (
        <TabButton
          key={tab}
          tab={tab}
          selected={tab === selected}
          selectedColor="primary"
          className="min-h-14 flex-1 pt-1"
        />
      ))}
    </View>
  );
}
