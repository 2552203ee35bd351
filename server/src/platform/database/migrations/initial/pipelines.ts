import type { SchemaStep } from '../schemaTools';

export const createPipelineTables: SchemaStep = () => [];
