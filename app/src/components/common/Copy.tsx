import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { toast } from './Toasts';

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) toast(t('common.copied'));
  else toast(t('common.copyFailed'), { tone: 'warning' });
}

interface CopyProps {
  text: string;
  /** The button's name, such as "Copy link". */
  label: string;
}

export function CopyButton({ text, label }: CopyProps): ReactElement {
  return (
    <IconButton
      variant="bare"
      icon="content-copy"
      label={label}
      onPress={() => void copyText(text)}
    />
  );
}

/** A link, secret or snippet, shown whole beside a button that copies it. */
export function CopyBox({ text, label }: CopyProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 rounded-xl border border-line bg-fill pl-3">
      <AppText variant="small" selectable className="flex-1 py-3 web:break-all">
        {text}
      </AppText>
      <CopyButton text={text} label={label} />
    </View>
  );
}
