import type { Ref } from 'react';

interface InputHandle {
  focus: () => void;
}

export interface ComposerInputProps {
  ref: Ref<InputHandle>;
  label: string;
  placeholder: string;
  value: string;
  editable: boolean;
  onChangeText: (text: string) => void;
  onCursor: (position: number) => void;
  /** Keys of a real keyboard, pressed alone. Returns true if it took the key. */
  onKey: (key: string) => boolean;
}
