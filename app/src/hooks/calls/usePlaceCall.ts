import { emergencyNumberIn } from '@home-care-crm/core/calls/rules';
import type { PlaceCallInput } from '@home-care-crm/core/calls/schemas';
import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { t } from 'i18next';
import { openScreen } from '../../navigation/navigate';
import { ApiError } from '../../services/api/ApiError';
import { api } from '../../services/api/client';
import { pickUp } from '../../services/calls/handset';
import { useAccount } from '../useAccount';
import { useOnline } from '../useOnline';

/** Calls a contact, or a number, from the business number. */
export function usePlaceCall(): (to: PlaceCallInput) => void {
  const { line } = useAccount().business;
  const isOnline = useOnline();
  const { mutate } = useMutation({
    mutationFn: async (to: PlaceCallInput) => {
      const emergency = emergencyNumberIn(to.phone ?? '');
      if (emergency) await openURL(`tel:${emergency}`);
      // The Dialer shows how to connect a number.
      else if (line === null) openScreen('Dialer');
      else if (isOnline) await pickUp(line === 'practice', () => api.post('/calls', to));
      else throw new ApiError(null, { code: 'offline', message: t('calls.offline') });
    },
  });
  return mutate;
}
