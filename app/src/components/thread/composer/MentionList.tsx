import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MentionPicker } from '../../../hooks/thread/useMentionPicker';
import { SHADOWS } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Avatar } from '../../common/Avatar';
import { Touchable } from '../../common/Touchable';

export function MentionList({ offered, selected, pick }: MentionPicker): ReactElement | null {
  const { t } = useTranslation();
  if (offered.length === 0) return null;
  return (
    <View className="overflow-hidden rounded-2xl border border-line bg-white" style={SHADOWS.card}>
      {offered.map(user => (
        <Touchable
          key={user.id}
          feel="row"
          aria-label={t('thread.mention', { name: user.displayName })}
          className={`min-h-11 flex-row items-center gap-3 px-3 ${user === selected ? 'bg-staff' : ''}`}
          onPress={() => pick(user)}
        >
          <Avatar name={user.displayName} size={28} tone="tint" />
          <AppText variant="label" numberOfLines={1} className="flex-1">
            {user.displayName}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
