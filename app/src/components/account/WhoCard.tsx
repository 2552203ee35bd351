import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';

/** The signed-in person, with one more line about them. */
export function WhoCard({ detail }: { detail: string }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <Card className="flex-row items-center gap-3 p-4">
      <Avatar name={user.displayName} size={56} />
      <View className="flex-1">
        <AppText variant="subheading" numberOfLines={2}>
          {user.displayName}
        </AppText>
        <AppText variant="small" color="secondary" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
      <Pill tone="tint" label={t(`account.role.${user.role}`)} />
    </Card>
  );
}
