import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { useInboxCounts } from '../hooks/inbox/useInboxCounts';
import type { ColorName } from '../theme/tokens';
import { openTab } from './navigate';
import { TAB_ICONS, type TabName } from './tabs';

interface TabButtonProps {
  tab: TabName;
  selected: boolean;
  selectedColor: ColorName;
  className: string;
}

export function TabButton({
  tab,
  selected,
  selectedColor,
  className,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { unread } = useInboxCounts();
  const count = tab === 'Inbox' ? unread : 0;
  const label = t(`shell.tabs.${tab}`);
  const color = selected ? selectedColor : 'quiet';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? t('shell.unreadTab', { tab: label, count }) : label}
      className={`items-center justify-center gap-1 ${className}`}
      onPress={() => openTab(tab)}
    >
      <View>
        <Icon name={TAB_ICONS[tab][selected ? 'selected' : 'idle']} size={22} color={color} />
        {count > 0 && (
          <View className="absolute -top-[8px] left-[18px] h-[20px] min-w-[20px] items-center justify-center rounded-full border-2 border-white bg-danger px-[4px]">
            <AppText
              variant="caption"
              weight="bold"
              color="white"
              allowFontScaling={false}
              style={{ fontSize: 11, lineHeight: 16 }}
            >
              {count > 99 ? '99+' : count}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="caption"
        weight={selected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
