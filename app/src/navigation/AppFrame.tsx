import type { NavigationState } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { useDeviceState } from '../hooks/useDeviceState';
import { useLayout } from '../hooks/useLayout';
import { useOnline } from '../hooks/useOnline';
import { Rail } from './Rail';
import { tabBeneath } from './tabs';

const BANNERS = {
  offline: { ground: 'bg-warning-soft', color: 'warning', icon: 'cloud-off-outline' },
  practice: { ground: 'bg-tint-soft', color: 'tint', icon: 'flask-outline' },
} as const;

function StatusBanner({ kind, top }: { kind: keyof typeof BANNERS; top: number }): ReactElement {
  const { t } = useTranslation();
  const { ground, color, icon } = BANNERS[kind];
  return (
    <View role="status" className={ground} style={{ paddingTop: top }}>
      <View className="flex-row items-center justify-center gap-1.5 px-4 py-1">
        <Icon name={icon} size={14} color={color} />
        <AppText variant="caption" color={color} className="shrink">
          {t(`shell.${kind}`)}
        </AppText>
      </View>
    </View>
  );
}

interface AppFrameProps {
  state: NavigationState;
  children: ReactNode;
}

/** What surrounds every screen: the rail at a desk, and one slim banner at most. */
export function AppFrame({ state, children }: AppFrameProps): ReactElement {
  const account = useDeviceState(device => device.session.account);
  const online = useOnline();
  const { isDesk } = useLayout();
  const insets = useSafeAreaInsets();
  const practising = account?.business.line === 'practice' ? 'practice' : null;
  const banner = online ? practising : 'offline';
  const insetsLeft = useMemo(() => (banner ? { ...insets, top: 0 } : insets), [banner, insets]);

  return (
    <View className="flex-1 flex-row bg-page">
      {account && isDesk && <Rail selected={tabBeneath(state)} />}
      <View role="main" className="flex-1">
        {banner && <StatusBanner kind={banner} top={insets.top} />}
        <SafeAreaInsetsContext value={insetsLeft}>{children}</SafeAreaInsetsContext>
      </View>
    </View>
  );
}
