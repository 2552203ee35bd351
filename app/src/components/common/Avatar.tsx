import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/tokens';
import { TONES, type Tone } from '../../theme/tones';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';

interface AvatarProps {
  name: string;
  size?: number;
  /** Contacts wear the gradient; a tone sets staff, or a skipped contact, apart. */
  tone?: Tone;
  badge?: { name: IconName; color: ColorName };
}

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap(word => /^\p{L}/u.exec(word) ?? []);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

export function Avatar({ name, size = 44, tone, badge }: AvatarProps): ReactElement {
  const initials = initialsOf(name);
  const ink = tone ? TONES[tone].color : 'white';
  const ground = tone ? TONES[tone].ground : 'bg-primary';
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${ground}`}
      style={{ width: size, height: size }}
    >
      {!tone && <Gradient className="absolute inset-0 rounded-full" />}
      {initials ? (
        <AppText
          weight="semibold"
          color={ink}
          allowFontScaling={false}
          style={{ fontSize: Math.round(size * 0.35), lineHeight: size }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="account" size={Math.round(size / 2)} color={ink} />
      )}
      {badge && (
        <View className="absolute -bottom-1.5 -right-1.5 h-[22px] w-[22px] items-center justify-center rounded-full border border-line bg-white">
          <Icon name={badge.name} size={14} color={badge.color} />
        </View>
      )}
    </View>
  );
}
