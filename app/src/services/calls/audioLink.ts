import { t } from 'i18next';
import { ApiError } from '../api/ApiError';
import { api } from '../api/client';
import { captureMicrophone, newAudioConnection } from './webRtc';

const CONNECT_TIMEOUT_MS = 10_000;

/** Sound both ways between this device and the server. */
export interface AudioLink {
  setMuted(muted: boolean): void;
  close(): void;
}

function whenConnected(connection: RTCPeerConnection): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new ApiError(409, { code: 'no_sound', message: t('calls.noSound') })),
      CONNECT_TIMEOUT_MS,
    );
    const look = (): void => {
      if (connection.connectionState !== 'connected') return;
      clearTimeout(timer);
      resolve();
    };
    connection.onconnectionstatechange = look;
    look();
  });
}

/** Resolves once sound flows, or to null if the microphone cannot be had. */
export async function openAudioLink(): Promise<AudioLink | null> {
  const microphone = await captureMicrophone().catch(() => null);
  if (!microphone) return null;
  const tracks = microphone.getTracks();
  const connection = newAudioConnection();
  const link: AudioLink = {
    setMuted: muted => tracks.forEach(track => (track.enabled = !muted)),
    close: () => {
      tracks.forEach(track => track.stop());
      connection.close();
    },
  };
  try {
    tracks.forEach(track => connection.addTrack(track, microphone));
    // The server learns this device's address from its packets, so no candidates are gathered first.
    const offer = await connection.createOffer();
    await connection.setLocalDescription(offer);
    const { answer } = await api.post<{ answer: string }>('/calls/audio', { offer: offer.sdp });
    await connection.setRemoteDescription({ type: 'answer', sdp: answer });
    await whenConnected(connection);
    return link;
  } catch (error) {
    link.close();
    throw error;
  }
}
