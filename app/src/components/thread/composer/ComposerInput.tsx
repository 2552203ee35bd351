import type { ReactElement, Ref } from 'react';
import { TextInput } from 'react-native';
import { COLORS } from '../../../theme/tokens';
import type { ComposerInputProps } from './inputProps';

/** A phone's field grows by itself, and its Return key makes a new line. */
export function ComposerInput({
  ref,
  label,
  onCursor,
  onKey,
  ...input
}: ComposerInputProps): ReactElement {
  return (
    <TextInput
      ref={ref as Ref<TextInput>}
      multiline
      aria-label={label}
      maxFontSizeMultiplier={2}
      placeholderTextColor={COLORS.quiet}
      className="max-h-40 min-h-9 px-3 py-1.5 text-base font-medium text-ink"
      onSelectionChange={({ nativeEvent }) => onCursor(nativeEvent.selection.end)}
      {...input}
    />
  );
}
