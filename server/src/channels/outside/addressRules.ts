import type { Phrase } from '@home-care-crm/core/common/language';

export const ADDRESS_PROBLEMS = {
  not_an_address: {
    en: 'Enter a full web address, starting with https://.',
    es: 'Escribe una dirección web completa, que empiece por https://.',
  },
  not_https: {
    en: 'The address must start with https://.',
    es: 'La dirección debe empezar por https://.',
  },
  not_public: {
    en: 'This address is not on the public internet. Whoever runs the server can allow it in PRIVATE_HOSTS.',
    es: 'Esta dirección no está en la internet pública. Quien administra el servidor puede permitirla en PRIVATE_HOSTS.',
  },
} satisfies Record<string, Phrase>;

export type AddressProblem = keyof typeof ADDRESS_PROBLEMS;

/** Each entry is a host, which allows all of its ports, or `host:port`. */
export function isAllowedHost(url: URL, privateHosts: readonly string[]): boolean {
  const port = url.port || (url.protocol === 'https:' ? '443' : '80');
  return privateHosts.some(entry =>
    [url.hostname, `${url.hostname}:${port}`].includes(entry.toLowerCase()),
  );
}

/**
 * What can be said against an address without a look-up. Where its host really leads is checked
 * as each request connects, since a name can be pointed elsewhere at any time.
 */
export function addressProblem(
  address: string,
  privateHosts: readonly string[],
): AddressProblem | null {
  const url = URL.parse(address);
  if (!url || !['http:', 'https:'].includes(url.protocol)) return 'not_an_address';
  if (isAllowedHost(url, privateHosts)) return null;
  if (url.protocol !== 'https:') return 'not_https';
  // A public service has a dotted name. An IP address or a bare name needs the operator's word.
  const isPublicName = /\.[a-z][a-z\d-]*\.?$/.test(url.hostname);
  const isLocalName = /\.(localhost|local|internal)\.?$/.test(url.hostname);
  return isPublicName && !isLocalName ? null : 'not_public';
}
