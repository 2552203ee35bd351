import { perServer, type Context } from './context';
import { newToken } from './ids';

const knownSecrets = perServer(() => new Map<string, string>());

/** Made on first use and kept in the database, so that every server has the same one. */
export async function secretNamed(
  ctx: Context,
  name: string,
  generate: () => string = newToken,
): Promise<string> {
  const known = knownSecrets(ctx).get(name);
  if (known) return known;
  const { value } = await ctx.db
    .insertInto('secrets')
    .values({ name, value: generate() })
    .onConflict(conflict => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  knownSecrets(ctx).set(name, value);
  return value;
}
