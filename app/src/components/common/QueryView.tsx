import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { problemOf } from '../../utils/problems';
import { EmptyState } from './EmptyState';

export interface QueryProgress {
  error: unknown;
  isPaused: boolean;
  refetch: () => unknown;
}

/** Grey shapes where rows are about to be. */
export function LoadingRows({ rows = 4 }: { rows?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-2">
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} className="h-[84px] flex-row items-center gap-3 rounded-2xl bg-white p-3">
          <View className="h-11 w-11 rounded-full bg-fill" />
          <View className="flex-1 gap-2.5">
            <View className="h-3 w-2/5 rounded-full bg-line" />
            <View className="h-3 w-4/5 rounded-full bg-fill" />
          </View>
        </View>
      ))}
    </View>
  );
}

/** What stands in for a query's data while there is none: offline, failed or loading. */
export function Awaiting({ query }: { query: QueryProgress }): ReactElement {
  const { t } = useTranslation();
  const { message, offline } = problemOf(query.error);
  if (query.isPaused || offline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t('common.offlineTitle')}
        hint={t('common.offlineHint')}
      />
    );
  }
  if (!query.error) return <LoadingRows />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      hint={message}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}

interface QueryViewProps<Data> {
  query: QueryProgress & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  return query.data === undefined ? <Awaiting query={query} /> : children(query.data);
}
