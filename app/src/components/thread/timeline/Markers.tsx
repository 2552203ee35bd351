import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useOnline } from '../../../hooks/useOnline';
import { COLORS, SHADOWS } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Icon } from '../../common/Icon';
import { Pill } from '../../common/Pill';
import { Touchable } from '../../common/Touchable';

export function DayPill({ label }: { label: string }): ReactElement {
  return (
    <View className="flex-row justify-center pb-1 pt-2">
      <Pill label={label} />
    </View>
  );
}

export function NewLine(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-4 pt-1 desk:px-5">
      <View className="h-px flex-1 bg-primary" />
      <AppText variant="caption" weight="bold" color="primary">
        {t('thread.newLine')}
      </AppText>
    </View>
  );
}

/** Stands at an edge beyond which the thread goes on. */
export function MoreRow({
  failed,
  onRetry,
}: {
  failed: boolean;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const waiting = online ? (
    <ActivityIndicator aria-label={t('common.loading')} color={COLORS.primary} />
  ) : (
    <AppText variant="caption" color="quiet">
      {t('thread.moreWhenOnline')}
    </AppText>
  );
  return (
    <View className="min-h-11 items-center justify-center px-4">
      {failed ? (
        <Button variant="link" label={t('thread.moreFailed')} onPress={onRetry} />
      ) : (
        waiting
      )}
    </View>
  );
}

interface JumpButtonProps {
  lastMessageId: string | undefined;
  onPress: () => void;
}

/** Floats while the reader is further up, and says when something has come below. */
export function JumpButton({ lastMessageId, onPress }: JumpButtonProps): ReactElement {
  const { t } = useTranslation();
  const [lastSeenId] = useState(lastMessageId);
  const hasNews = lastMessageId !== lastSeenId;
  return (
    <Touchable
      aria-label={t(hasNews ? 'thread.newBelow' : 'thread.toLatest')}
      className={`absolute bottom-3 right-4 h-11 min-w-11 flex-row items-center justify-center gap-1 rounded-full ${hasNews ? 'bg-primary px-4' : 'border border-line bg-white'}`}
      style={SHADOWS.card}
      onPress={onPress}
    >
      {hasNews && (
        <AppText variant="label" color="white">
          {t('thread.newBelow')}
        </AppText>
      )}
      <Icon name="arrow-down" color={hasNews ? 'white' : 'secondary'} />
    </Touchable>
  );
}
