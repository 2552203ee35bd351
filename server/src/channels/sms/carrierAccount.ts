import { readFileSync } from 'node:fs';
import { number, object, string } from 'yup';
import { SetupError } from '../../platform/errors';

const optionsSchema = object({
  systemType: string().default(''),
  /** What the carrier means by its default data coding. */
  alphabet: string()
    .oneOf(['gsm', 'latin1'] as const)
    .default('gsm'),
  /** Some carriers answer a submit with a hexadecimal id and write it in decimal in the receipt. */
  receiptIds: string()
    .oneOf(['same', 'decimal'] as const)
    .default('same'),
  /** How many parts may wait for the carrier's answer at once. */
  window: number().integer().min(1).max(1000).default(10),
  caFile: string(),
}).exact();

export interface CarrierAccount {
  host: string;
  port: number;
  tls: boolean;
  ca?: Buffer;
  systemId: string;
  password: string;
  systemType: string;
  alphabet: 'gsm' | 'latin1';
  receiptIds: 'same' | 'decimal';
  window: number;
}

/** Its errors never quote the address, which holds a password. */
export function readCarrierAccount(smppUrl: string): CarrierAccount {
  const url = URL.parse(smppUrl);
  if (!url?.hostname || !url.username || !['smpp:', 'smpps:'].includes(url.protocol)) {
    throw new SetupError(
      'SMPP_URL must look like smpp://user:password@host:port, or smpps:// for TLS.',
    );
  }
  try {
    const { caFile, ...options } = optionsSchema.validateSync(Object.fromEntries(url.searchParams));
    const tls = url.protocol === 'smpps:';
    return {
      ...options,
      host: url.hostname.replace(/^\[|\]$/g, ''),
      port: Number(url.port || (tls ? 3550 : 2775)),
      tls,
      ca: caFile ? readFileSync(caFile) : undefined,
      systemId: decodeURIComponent(url.username),
      password: decodeURIComponent(url.password),
    };
  } catch (cause) {
    throw new SetupError(`SMPP_URL is not valid: ${(cause as Error).message}`, { cause });
  }
}
