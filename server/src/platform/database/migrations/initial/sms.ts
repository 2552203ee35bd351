import type { SchemaStep } from '../schemaTools';

export const createSmsTables: SchemaStep = () => [];
