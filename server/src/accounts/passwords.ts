import { hash, verify } from '@node-rs/argon2';

/** argon2id with 19 MiB and two passes: the library's defaults, and OWASP's advice. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize());

/** Takes as long for an unknown account, so that timing does not tell who has one. */
export async function passwordMatches(password: string, stored?: string): Promise<boolean> {
  if (stored) return verify(stored, password.normalize());
  await hashPassword(password);
  return false;
}
