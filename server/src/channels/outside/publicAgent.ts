import { RequestFilteringHttpsAgent } from 'request-filtering-agent';

/** Checks the addresses that a name resolves to as it connects, so the two cannot differ. */
export const publicAgent = new RequestFilteringHttpsAgent({ keepAlive: true, timeout: 30_000 });

/** The agent's refusal has no code or class of its own. */
export function isRefusedAddress(error: Error): boolean {
  return /^DNS lookup .* is not allowed/.test(error.message);
}
