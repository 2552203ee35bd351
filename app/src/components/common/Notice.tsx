import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

const LOOKS = {
  info: { face: 'border-info bg-info-soft', icon: 'information-outline' },
  tint: { face: 'border-tint bg-staff', icon: 'information-outline' },
  success: { face: 'border-success bg-success-soft', icon: 'check-circle-outline' },
  warning: { face: 'border-warning bg-note', icon: 'alert-outline' },
  danger: { face: 'border-danger bg-danger-soft', icon: 'alert-circle-outline' },
} as const;

interface NoticeProps {
  text: string;
  tone?: keyof typeof LOOKS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Goes under the text, such as a row of buttons. */
  children?: ReactNode;
}

export function Notice({
  text,
  tone = 'info',
  icon = LOOKS[tone].icon,
  action,
  onDismiss,
  children,
}: NoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={`flex-row items-center gap-2 rounded-r-lg border-l-4 px-3 ${LOOKS[tone].face}`}
    >
      <Icon name={icon} size={18} color={tone} />
      <View className="flex-1 py-2">
        <AppText variant="small" color={tone === 'danger' ? 'ink' : 'secondary'}>
          {text}
        </AppText>
        {children}
      </View>
      {action && <Button variant="link" className="max-w-[45%]" {...action} />}
      {onDismiss && (
        <IconButton
          variant="bare"
          icon="close"
          label={t('common.close')}
          className="-mr-3"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}
