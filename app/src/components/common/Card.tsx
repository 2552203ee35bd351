import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SHADOWS } from '../../theme/tokens';
import { AppText } from './AppText';

/** A white card. It has no padding of its own. */
export function Card({ className = '', style, ...view }: ViewProps): ReactElement {
  return (
    <View className={`rounded-2xl bg-white ${className}`} style={[SHADOWS.card, style]} {...view} />
  );
}

/** A card of rows with a line between them. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="overflow-hidden">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={index > 0 ? 'border-t border-fill' : ''}>
            {row}
          </View>
        ))}
    </Card>
  );
}

interface SectionProps {
  title: string;
  hint?: string;
  /** Stands at the right of the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <AppText variant="strong" level={2} className="shrink">
          {title}
        </AppText>
        {action}
      </View>
      {hint ? (
        <AppText variant="small" color="secondary">
          {hint}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}
