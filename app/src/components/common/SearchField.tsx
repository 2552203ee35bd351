import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { COLORS } from '../../theme/tokens';
import { GradientOutline } from './Gradient';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends TextInputProps {
  /** Also its label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Shown at the right while it is empty. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function SearchField({ trailing, ...input }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <GradientOutline className="min-h-10 flex-row items-center gap-2 pl-3">
      <Icon name="magnify" color="quiet" />
      <TextInput
        role="searchbox"
        aria-label={input.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        maxFontSizeMultiplier={2}
        placeholderTextColor={COLORS.quiet}
        className="-my-0.5 min-h-11 min-w-0 flex-1 text-[1rem] font-medium text-ink"
        {...input}
      />
      {input.value === '' ? (
        trailing
      ) : (
        <IconButton
          variant="bare"
          icon="close-circle"
          color="quiet"
          label={t('common.clearSearch')}
          className="-my-0.5"
          onPress={() => input.onChangeText('')}
        />
      )}
    </GradientOutline>
  );
}
