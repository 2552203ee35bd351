import type { FastifyRequest } from 'fastify';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { Refusal } from '../../platform/errors';

const LONGEST_ID = 200;

function badSignature(cause: string): Refusal {
  return new Refusal(401, 'bad_signature', {
    en: `The signature was refused: ${cause}. Check the secret and the bridge's clock.`,
    es: `Se rechazó la firma: ${cause}. Revisa el secreto y el reloj del puente.`,
  });
}

/** Checks a request by the Standard Webhooks rules, and returns its `webhook-id`. */
export function verifySigned(secret: string, { headers, body }: FastifyRequest): string {
  try {
    const signed = (body as Buffer | undefined) ?? '';
    new Webhook(secret).verify(signed, headers as Record<string, string>, { jsonParse: false });
  } catch (error) {
    throw error instanceof WebhookVerificationError ? badSignature(error.message) : error;
  }
  const id = String(headers['webhook-id']);
  if (id.length > LONGEST_ID) throw badSignature(`webhook-id is over ${LONGEST_ID} characters`);
  return id;
}

export function signatureHeaders(secret: string, id: string, body: string): Record<string, string> {
  const now = new Date();
  return {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, now, body),
  };
}
