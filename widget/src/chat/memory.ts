import type { Language } from '@home-care-crm/core/common/language';

interface Remembered {
  token: string;
  language: Language;
  open: boolean;
  draft: string;
  unsent: { clientId: string; body: string }[];
  lastReadId: string;
}

export interface Memory {
  get<Key extends keyof Remembered>(key: Key): Remembered[Key] | null;
  set<Key extends keyof Remembered>(key: Key, value: Remembered[Key] | null): void;
}

/** What outlives a reload. Where the browser blocks storage, it lasts as long as the page. */
export function createMemory(agency: string): Memory {
  const fallback = new Map<string, string>();
  const nameOf = (key: string): string => `home-care-chat:${agency}:${key}`;
  return {
    get(key) {
      try {
        const stored = fallback.get(key) ?? localStorage.getItem(nameOf(key));
        return stored === null ? null : (JSON.parse(stored) as Remembered[typeof key]);
      } catch {
        return null;
      }
    },
    set(key, value) {
      try {
        if (value === null) localStorage.removeItem(nameOf(key));
        else localStorage.setItem(nameOf(key), JSON.stringify(value));
        fallback.delete(key);
      } catch {
        fallback.set(key, JSON.stringify(value));
      }
    },
  };
}

/** `crypto.randomUUID` is missing on sites that are served over plain HTTP. */
export function randomId(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(24));
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}
