import type { Tokens } from './tokenVault';

// The refresh token is an HttpOnly cookie and the access token stays in memory: nothing is stored.
export const usesCookie = true;

export const readTokens = (): Promise<Tokens> => Promise.resolve({});

export const writeTokens = (): Promise<void> => Promise.resolve();
