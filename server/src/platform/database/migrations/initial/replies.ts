import type { SchemaStep } from '../schemaTools';

export const createReplyTables: SchemaStep = () => [];
