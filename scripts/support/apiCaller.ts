import { request } from 'undici';

type Call = <Answer = unknown>(path: string, body?: unknown) => Promise<Answer>;

/** Calls the API as one person. Any status but 2xx throws, with the server's words. */
export type ApiCaller = Record<'get' | 'post' | 'put' | 'patch' | 'delete', Call>;

export function apiCaller(serverUrl: string, accessToken?: string): ApiCaller {
  const call =
    (method: string): Call =>
    async <Answer>(path: string, body?: unknown) => {
      const response = await request(serverUrl + path, {
        method,
        headers: {
          authorization: accessToken && `Bearer ${accessToken}`,
          'content-type': body === undefined ? undefined : 'application/json',
        },
        body: JSON.stringify(body),
      });
      const text = await response.body.text();
      if (response.statusCode >= 300) {
        throw new Error(`${method} ${path} answered ${response.statusCode}: ${text}`);
      }
      return (text ? JSON.parse(text) : undefined) as Answer;
    };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}
