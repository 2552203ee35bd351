import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../../services/query/queryClient';
import { useAccount } from '../useAccount';

const KEY = 'alerts-banner-dismissed';

/** A closed banner stays closed for this person on this device, until it has something new to say. */
export function useBannerDismissal(subject: string | undefined): {
  isDismissed: boolean;
  dismiss: () => void;
} {
  const mark = `${useAccount().user.id}:${subject}`;
  const { data, isPending } = useQuery({
    queryKey: [KEY],
    queryFn: () => AsyncStorage.getItem(KEY),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return {
    isDismissed: isPending || data === mark,
    dismiss: () => {
      queryClient.setQueryData([KEY], mark);
      void AsyncStorage.setItem(KEY, mark);
    },
  };
}
