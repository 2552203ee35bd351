import type { AxiosRequestConfig } from 'axios';
import { currentAccessToken, renewAccessToken } from '../session/tokens';
import { ApiError } from './ApiError';
import { exchange } from './transport';

type Options = Omit<AxiosRequestConfig, 'method' | 'url' | 'data'>;

async function authorized<Answer>(request: AxiosRequestConfig): Promise<Answer> {
  const attempt = (token: string): Promise<Answer> =>
    exchange({ ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } });
  const token = await currentAccessToken();
  try {
    return await attempt(token);
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== 401) throw error;
    return attempt(await renewAccessToken(token));
  }
}

/** The API as the signed-in person. A 401 is met with one refresh and one retry. */
export const api = {
  get: <Answer>(url: string, options?: Options): Promise<Answer> => authorized({ ...options, url }),
  post: <Answer>(url: string, data: unknown = {}, options?: Options): Promise<Answer> =>
    authorized({ ...options, method: 'post', url, data }),
  put: <Answer>(url: string, data: unknown, options?: Options): Promise<Answer> =>
    authorized({ ...options, method: 'put', url, data }),
  patch: <Answer>(url: string, data: unknown, options?: Options): Promise<Answer> =>
    authorized({ ...options, method: 'patch', url, data }),
  delete: <Answer = void>(url: string, options?: Options): Promise<Answer> =>
    authorized({ ...options, method: 'delete', url }),
};
