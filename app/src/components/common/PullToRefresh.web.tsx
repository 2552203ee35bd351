import { useRef, useState, type ReactElement, type TouchEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type RefreshControlProps } from 'react-native';
import { COLORS, SHADOWS } from '../../theme/tokens';
import { Icon } from './Icon';

const ENOUGH = 56;

/** The browser's scroll view hands itself to its `refreshControl` as the only child. */
export function PullToRefresh({
  refreshing,
  onRefresh,
  children,
}: RefreshControlProps): ReactElement {
  const { t } = useTranslation();
  const start = useRef<{ x: number; y: number } | null>(null);
  const [pulled, setPulled] = useState(0);

  function begin({ touches, currentTarget }: TouchEvent): void {
    const atTop = currentTarget.firstElementChild?.scrollTop === 0;
    start.current = atTop && touches[0] ? { x: touches[0].clientX, y: touches[0].clientY } : null;
  }

  function follow({ touches }: TouchEvent): void {
    if (!start.current || !touches[0]) return;
    const down = touches[0].clientY - start.current.y;
    const isSideways = Math.abs(touches[0].clientX - start.current.x) > down;
    setPulled(isSideways ? 0 : Math.min(down / 2, ENOUGH));
  }

  function release(): void {
    if (pulled >= ENOUGH) onRefresh?.();
    setPulled(0);
  }

  const offset = refreshing ? ENOUGH : pulled;
  return (
    <div
      className="relative flex min-h-0 flex-auto flex-col overflow-hidden [&>:first-child]:overscroll-y-contain"
      onTouchStart={begin}
      onTouchMove={follow}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(0)}
    >
      {children}
      {offset > 0 && (
        <View
          className="absolute h-10 w-10 items-center justify-center self-center rounded-full bg-white"
          style={[SHADOWS.floating, { top: offset - 44 }]}
        >
          {refreshing ? (
            <ActivityIndicator aria-label={t('common.loading')} color={COLORS.primary} />
          ) : (
            <Icon name={pulled >= ENOUGH ? 'refresh' : 'arrow-down'} color="primary" />
          )}
        </View>
      )}
    </div>
  );
}
