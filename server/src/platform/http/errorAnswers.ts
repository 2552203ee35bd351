import type { Language, Phrase } from '@home-care-crm/core/common/language';
import type { ErrorBody } from '@home-care-crm/core/common/types';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../errors';
import type { Log } from '../log';

const UNREADABLE: Phrase = {
  en: 'The request could not be read. Send well-formed JSON as application/json.',
  es: 'No se pudo leer la solicitud. Envía JSON válido como application/json.',
};
const STORAGE_DOWN: Phrase = {
  en: 'The server cannot use its database just now. Try again shortly.',
  es: 'El servidor no puede usar su base de datos ahora. Inténtalo en un momento.',
};
const UNEXPECTED: Phrase = {
  en: 'Something went wrong on the server. Try again.',
  es: 'Algo falló en el servidor. Inténtalo de nuevo.',
};

/** SQLite's and the network's codes, PostgreSQL's classes 08, 53 and 57, and pg's own words. */
const STORAGE_FAULT =
  /^(SQLITE_(FULL|IOERR|BUSY)|ECONN|EPIPE|ETIMEDOUT|(08|53|57)\w{3}$|Connection terminated|timeout exceeded|Client has encountered a connection error)/;

export const languageOf = (request: FastifyRequest): Language =>
  request.headers['accept-language']?.startsWith('es') ? 'es' : 'en';

export function tooLarge(bytes: number): Refusal {
  const size = bytes < 2 ** 20 ? `${bytes / 2 ** 10} kB` : `${bytes / 2 ** 20} MB`;
  return new Refusal(413, 'too_large', {
    en: `That is larger than the limit of ${size}.`,
    es: `Supera el límite de ${size}.`,
  });
}

export function toRefusal(error: unknown, log: Log): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code, message } = error as NodeJS.ErrnoException & FastifyReply;
  if (statusCode < 500) return new Refusal(422, 'unreadable', UNREADABLE);
  log.error({ err: error }, 'A request failed');
  return STORAGE_FAULT.test(code ?? message)
    ? new Refusal(503, 'storage_unavailable', STORAGE_DOWN)
    : new Refusal(500, 'unexpected', UNEXPECTED);
}

export function errorBody({ code, phrase, extras }: Refusal, language: Language): ErrorBody {
  const fields =
    extras.fields &&
    Object.fromEntries(Object.entries(extras.fields).map(([name, why]) => [name, why[language]]));
  return { error: { code, message: phrase[language], fields, details: extras.details } };
}

export function sendRefusal(refusal: Refusal, reply: FastifyReply): void {
  void reply
    .code(refusal.status)
    .type('application/json')
    .send(errorBody(refusal, languageOf(reply.request)));
}
