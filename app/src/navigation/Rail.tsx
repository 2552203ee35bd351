import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../components/common/Avatar';
import { BrandMark } from '../components/common/BrandMark';
import { Touchable } from '../components/common/Touchable';
import { useAccount } from '../hooks/useAccount';
import { openScreen } from './navigate';
import { TabButton } from './TabButton';
import { TAB_NAMES, type TabName } from './tabs';

/** The tabs at a desk, beside every screen. */
export function Rail({ selected }: { selected: TabName }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="border-r border-line bg-white"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left }}
    >
      <ScrollView contentContainerClassName="w-[79px] grow items-center gap-6 py-4">
        <BrandMark />
        <View role="tablist" aria-label={t('shell.sections')} className="grow gap-2">
          {TAB_NAMES.map(tab => (
            <TabButton
              key={tab}
              tab={tab}
              selected={tab === selected}
              selectedColor="tint"
              className={`h-[60px] w-[68px] rounded-xl ${tab === selected ? 'bg-tint-soft' : 'hover:bg-page'}`}
            />
          ))}
        </View>
        <Touchable aria-label={t('shell.myAccount')} onPress={() => openScreen('MyAccount')}>
          <Avatar name={user.displayName} tone="tint" />
        </Touchable>
      </ScrollView>
    </View>
  );
}
