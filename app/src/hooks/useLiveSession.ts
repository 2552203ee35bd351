import type { Account } from '@home-care-crm/core/accounts/types';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../services/api/client';
import { watchConnection } from '../services/network/connection';
import { refreshQueries } from '../services/query/queryClient';
import { keepSocketOpen } from '../services/realtime/socket';
import { accountLoaded } from '../store/slices/sessionSlice';
import { useResync, useServerEvent } from './useServerEvent';

/** Keeps the account and every query in step with the server while someone is signed in. */
export function useLiveSession(): void {
  const dispatch = useDispatch();
  const { data: account } = useQuery({
    queryKey: ['account'],
    queryFn: () => api.get<Account>('/me'),
  });

  useEffect(() => {
    if (account) dispatch(accountLoaded(account));
  }, [account, dispatch]);
  useEffect(() => watchConnection(), []);
  useEffect(() => keepSocketOpen(), []);
  useResync(() => void refreshQueries([]));
  useServerEvent('records:changed', ({ key }) => void refreshQueries(key));
}
