import type { ProviderOptions } from '@parse/node-apn';
import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { boolean, object, string } from 'yup';
import { SetupError } from '../../platform/errors';
import { readEnvironment, type Environment } from '../../platform/settings';

export interface AppleAccount {
  bundleId: string;
  connection: ProviderOptions;
}

const schema = object({
  APNS_KEY_FILE: string().required(),
  APNS_KEY_ID: string().required(),
  APNS_TEAM_ID: string().required(),
  APNS_BUNDLE_ID: string().required(),
  APNS_SANDBOX: boolean().default(false),
});

function readKey(file: string): Buffer {
  try {
    const key = readFileSync(file);
    createPrivateKey(key);
    return key;
  } catch {
    throw new SetupError("APNS_KEY_FILE is wrong. Give the path of Apple's .p8 key file.");
  }
}

/** Null when none of the settings is given; some without the others is an error. */
export function readAppleAccount(environment: Environment): AppleAccount | null {
  if (!Object.keys(schema.fields).some(name => environment[name])) return null;
  const read = readEnvironment(schema, environment);
  const key = readKey(read.APNS_KEY_FILE);
  return {
    bundleId: read.APNS_BUNDLE_ID,
    connection: {
      token: { key, keyId: read.APNS_KEY_ID, teamId: read.APNS_TEAM_ID },
      production: !read.APNS_SANDBOX,
    },
  };
}
