import type { CallSettingsInput } from '@home-care-crm/core/calls/schemas';
import type { CallSettings } from '@home-care-crm/core/calls/settings';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { api } from '../../services/api/client';
import { openAudioLink, type AudioLink } from '../../services/calls/audioLink';
import { showMicrophoneHelp } from '../../services/calls/handset';

const KEY = ['call-settings'];

type Change<Input> = UseMutationResult<CallSettings, Error, Input>;

export function useCallSettings(): UseQueryResult<CallSettings> {
  return useQuery({ queryKey: KEY, queryFn: () => api.get<CallSettings>('/calls/settings') });
}

function useChange<Input>(mutationFn: (input: Input) => Promise<CallSettings>): Change<Input> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: saved => queryClient.setQueryData(KEY, saved) });
}

export function useSaveCallSettings(): Change<CallSettingsInput> {
  return useChange(changes => api.patch('/calls/settings', changes));
}

export function useRemoveGreeting(): Change<void> {
  return useChange(() => api.delete('/calls/greeting'));
}

interface GreetingRecorder {
  /** When the recording began, while there is one. */
  since: number | null;
  busy: boolean;
  start: () => void;
  save: () => void;
  discard: () => void;
}

/** The server records over the link that calls use, so it gets telephone sound from any device. */
export function useGreetingRecorder(): GreetingRecorder {
  const [recording, setRecording] = useState<{ link: AudioLink; since: number } | null>(null);
  useEffect(() => () => recording?.link.close(), [recording]);
  const discard = (): void => setRecording(null);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  const begin = useMutation({
    mutationFn: async () => {
      const link = await openAudioLink();
      if (!link) return showMicrophoneHelp(true);
      if (!isMounted.current) return link.close();
      setRecording({ link, since: Date.now() });
      await api.post('/calls/greeting/start');
    },
    onError: discard,
  });
  const finish = useChange<void>(() => api.post('/calls/greeting/finish'));
  return {
    since: recording?.since ?? null,
    busy: begin.isPending || finish.isPending,
    start: () => begin.mutate(),
    save: () => finish.mutate(undefined, { onSettled: discard }),
    discard,
  };
}
