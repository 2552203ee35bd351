import { create, isCancel, type AxiosRequestConfig } from 'axios';
import { currentLanguage } from '../../i18n/language';
import { reportReachable, reportUnreachable } from '../network/connection';
import { toApiError } from './ApiError';
import { serverAddress } from './serverAddress';

const TIMEOUT_MS = 15_000;

export const http = create({ timeout: TIMEOUT_MS, paramsSerializer: { indexes: null } });

/** One request as it is given. It fails with an `ApiError`, and its fate sets the online state. */
export async function exchange<Answer>(request: AxiosRequestConfig): Promise<Answer> {
  try {
    const { data } = await http.request<Answer>({
      ...request,
      baseURL: serverAddress(),
      allowAbsoluteUrls: false,
      headers: { 'Accept-Language': currentLanguage(), ...request.headers },
    });
    reportReachable();
    return data;
  } catch (cause) {
    if (isCancel(cause)) throw cause;
    const error = toApiError(cause);
    if (error.offline) reportUnreachable();
    throw error;
  }
}
