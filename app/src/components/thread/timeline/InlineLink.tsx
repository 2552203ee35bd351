import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { copyText } from '../../common/Copy';
import { toastError } from '../../common/Toasts';

export interface InlineLinkProps {
  href: string;
  text: string;
  /** In place of opening the address. */
  onPress?: () => void;
}

/** A link within a sentence. Holding it copies it. */
export function InlineLink({ href, text, onPress }: InlineLinkProps): ReactElement {
  return (
    <Text
      role="link"
      className="text-primary underline"
      onPress={onPress ?? (() => void openURL(href).catch(toastError))}
      onLongPress={() => void copyText(text)}
    >
      {text}
    </Text>
  );
}
