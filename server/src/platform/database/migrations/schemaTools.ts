import type { Engine } from '../dialect';

/** Returns the statements to run, in SQL that both engines accept. */
export type SchemaStep = (types: Engine['columnTypes'], engine: Engine) => string[];

/** The columns that open every record of a business. */
export const businessRecord = ({ text }: Engine['columnTypes']): string =>
  `"id" ${text} primary key, "businessId" ${text} not null`;
