import type { SchemaStep } from '../schemaTools';

export const createAttachmentTables: SchemaStep = () => [];
