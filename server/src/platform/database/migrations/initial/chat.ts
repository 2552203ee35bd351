import type { SchemaStep } from '../schemaTools';

export const createChatTables: SchemaStep = () => [];
