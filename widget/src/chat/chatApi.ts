import type { ChatStartInput, VisitorMessageInput } from '@home-care-crm/core/chat/schemas';
import {
  CHAT_CHANGED,
  VISITOR_NAMESPACE,
  type ChatSite,
  type VisitorMessage,
} from '@home-care-crm/core/chat/types';
import type { Language } from '@home-care-crm/core/common/language';
import type { ErrorBody, Page } from '@home-care-crm/core/common/types';
import type { Attachment } from '@home-care-crm/core/conversations/message';
import { io } from 'socket.io-client';

const TIMEOUT_MS = 20_000;
const FILE_TIMEOUT_MS = 180_000;

/** The server's own answer, as opposed to a request that did not get through. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export interface Caller {
  token: string;
  language: Language;
}

export interface ChatApi {
  site(): Promise<ChatSite>;
  start(caller: Caller, input: ChatStartInput): Promise<VisitorMessage>;
  send(caller: Caller, input: VisitorMessageInput): Promise<VisitorMessage>;
  messages(caller: Caller, cursor?: string): Promise<Page<VisitorMessage>>;
  confirm(caller: Caller, ids: string[]): Promise<unknown>;
  upload(caller: Caller, file: File): Promise<Attachment>;
  download(caller: Caller, id: string): Promise<Blob>;
  /** Calls back whenever there may be something new to fetch. */
  listen(caller: Caller, onNews: () => void): { connected: boolean; close(): void };
}

export function createChatApi(origin: string, agency: string): ChatApi {
  async function request(path: string, caller?: Caller, body?: object): Promise<Response> {
    const file = body instanceof Blob ? body : null;
    const response = await fetch(`${origin}/chat/${encodeURIComponent(agency)}/${path}`, {
      method: body ? 'POST' : 'GET',
      credentials: 'omit',
      headers: {
        ...(caller && {
          authorization: `Bearer ${caller.token}`,
          'accept-language': caller.language,
        }),
        ...(body && { 'content-type': file ? 'application/octet-stream' : 'application/json' }),
      },
      body: file ?? JSON.stringify(body),
      signal: AbortSignal.timeout(path.startsWith('files') ? FILE_TIMEOUT_MS : TIMEOUT_MS),
    });
    if (response.ok) return response;
    if (response.status >= 500) throw new Error(response.statusText);
    const { error }: ErrorBody = await response.json();
    throw new Refusal(response.status, error.message, error.fields);
  }
  const json = async <Answer>(...call: Parameters<typeof request>): Promise<Answer> =>
    (await (await request(...call)).json()) as Answer;

  return {
    site: () => json('site'),
    start: (caller, input) => json('start', caller, input),
    send: (caller, input) => json('messages', caller, input),
    messages: (caller, cursor) =>
      json(`messages${cursor ? `?cursor=${encodeURIComponent(cursor)}` : ''}`, caller),
    confirm: (caller, ids) => request('received', caller, { ids }),
    upload: (caller, file) => json(`files?name=${encodeURIComponent(file.name)}`, caller, file),
    download: async (caller, id) => (await request(`files/${id}`, caller)).blob(),
    listen: ({ token }, onNews) =>
      io(origin + VISITOR_NAMESPACE, {
        auth: { agency, token },
        transports: ['websocket'],
        forceNew: true,
      })
        .on('connect', onNews)
        .on('disconnect', onNews)
        .on(CHAT_CHANGED, onNews),
  };
}
