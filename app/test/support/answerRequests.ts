import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { http } from '../../src/services/api/transport';

export interface SeenRequest {
  /** Such as "POST /messages". */
  route: string;
  body: Record<string, unknown>;
  token: string | undefined;
}

/** A status with its body, or null for no answer at all. */
export type Reply = [status: number, body?: unknown] | null;

/** Puts a function where the network is, and returns the growing list of what it was asked. */
export function answerRequests(
  answer: (request: SeenRequest) => Reply | Promise<Reply>,
): SeenRequest[] {
  const seen: SeenRequest[] = [];
  http.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const request: SeenRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: JSON.parse(typeof config.data === 'string' ? config.data : '{}') as SeenRequest['body'],
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    seen.push(request);
    const reply = await answer(request);
    if (!reply) throw new AxiosError('timeout', AxiosError.ETIMEDOUT, config);
    const response = { status: reply[0], data: reply[1], statusText: '', headers: {}, config };
    if (response.status >= 400) throw new AxiosError('refused', undefined, config, null, response);
    return response;
  };
  return seen;
}
