import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { openScreen } from '../../navigation/navigate';
import { Notice } from '../common/Notice';

/** Draws nothing once there is a review link. `onLeave` closes a sheet that would cover Settings. */
export function ReviewLinkNotice({ onLeave }: { onLeave?: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { user, business } = useAccount();
  if (business.reviewLink) return null;
  if (user.role !== 'admin') {
    return <Notice tone="tint" icon="link-variant" text={t('reviews.noLink.staff')} />;
  }
  const onPress = (): void => {
    onLeave?.();
    openScreen('ReviewLink');
  };
  return (
    <Notice
      tone="tint"
      icon="link-variant"
      text={t('reviews.noLink.admin')}
      action={{ label: t('reviews.noLink.action'), onPress }}
    />
  );
}
