export interface SearchTables {
  /** Each word by which a contact can be found. */
  contactTerms: { businessId: string; term: string; contactId: string };
}
