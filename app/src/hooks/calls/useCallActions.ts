import type { CallKey } from '@home-care-crm/core/calls/rules';
import type { LoggedCall } from '@home-care-crm/core/calls/types';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import { pickUp, putDown } from '../../services/calls/handset';
import { callKey } from './useCalls';

type Action<Input> = UseMutationResult<unknown, Error, Input>;

export function useAnswerCall(): Action<LoggedCall> {
  return useMutation({
    mutationFn: ({ id, practice }: LoggedCall) =>
      pickUp(practice, () => api.post(`/calls/${id}/answer`)),
  });
}

export function useHangUp(callId: string): Action<void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post<LoggedCall>(`/calls/${callId}/hang-up`),
    // The microphone goes off at once. If the request is lost, the server notices the quiet.
    onMutate: putDown,
    onSuccess: ended => queryClient.setQueryData(callKey(callId), ended),
  });
}

export function usePressKey(callId: string): Action<CallKey> {
  return useMutation({
    mutationFn: (key: CallKey) => api.post(`/calls/${callId}/keys`, { key }),
    // One scope keeps the keys in order.
    scope: { id: 'call-keys' },
  });
}

/** What the contact does with their phone in a practice call. */
export function usePracticeCallAction(callId: string): Action<'answer' | 'hang-up'> {
  return useMutation({
    mutationFn: (action: 'answer' | 'hang-up') => api.post(`/practice/calls/${callId}/${action}`),
  });
}
