import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface FieldWords {
  label: string;
  hint?: string;
  error?: string;
}

/** The grey pill that every kind of field is drawn in. */
export function fieldBox({ error, focused }: { error?: string; focused?: boolean }): string {
  const calm = focused ? 'border-primary bg-white' : 'border-violet bg-fill';
  const state = error ? 'border-danger bg-white' : calm;
  return `min-h-[52px] flex-row items-center gap-2.5 rounded-[26px] border pl-5 ${state}`;
}

/** A label above its field, and an error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldWords & { children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5">
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      {children}
      {error ? (
        <View role="alert" className="flex-row items-center gap-1 px-1">
          <Icon name="alert-circle" size={14} color="danger" />
          <AppText variant="small" color="danger" className="flex-1">
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="small" color="secondary" className="px-1">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
