import type { Generated } from 'kysely';

export interface SearchTables {
  /** Each word by which a contact can be found. */
  contactTerms: { businessId: string; term: string; contactId: string };
  /** A message's folded words, which each engine indexes in its own way. */
  messageWords: {
    position: Generated<number>;
    businessId: string;
    messageId: string;
    words: string;
  };
}
