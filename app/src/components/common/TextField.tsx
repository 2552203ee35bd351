import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { COLORS } from '../../theme/tokens';
import { fieldBox, FieldFrame, type FieldWords } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email' },
  password: VERBATIM,
  phone: { inputMode: 'tel' },
  url: { ...VERBATIM, inputMode: 'url' },
  number: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldWords, TextInputProps {
  /** Chooses the keypad; a password also gets a button that shows it. */
  kind?: keyof typeof KINDS;
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  kind = 'text',
  icon,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const isPassword = kind === 'password';
  const height = input.multiline ? 'min-h-28 align-top' : 'min-h-[50px]';

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View className={`${fieldBox({ error, focused })} ${isPassword ? 'pr-1' : 'pr-5'}`}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          maxFontSizeMultiplier={2}
          placeholderTextColor={COLORS.quiet}
          secureTextEntry={isPassword && !revealed}
          className={`min-w-0 flex-1 py-3 text-[1rem] font-medium text-ink ${height}`}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...KINDS[kind]}
          {...input}
        />
        {isPassword && (
          <IconButton
            variant="bare"
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
