import type { ContactType } from '@home-care-crm/core/contacts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TONES, type Tone } from '../../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small tinted label that cannot be pressed. */
export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactElement {
  const { color, ground } = TONES[tone];
  // Red words keep their contrast only on white.
  const face = tone === 'danger' ? 'border border-danger/30 bg-white' : ground;
  return (
    <View className={`min-h-5 shrink flex-row items-center gap-1 rounded-full px-2 ${face}`}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant="caption" color={color} numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

export const CONTACT_TYPE_TONES: Record<ContactType, Tone> = {
  client: 'tint',
  caregiver: 'success',
  other: 'neutral',
};

export function ContactTypePill({ type }: { type: ContactType }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`common.contactType.${type}`)} tone={CONTACT_TYPE_TONES[type]} />;
}
