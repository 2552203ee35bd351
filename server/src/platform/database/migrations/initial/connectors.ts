import type { SchemaStep } from '../schemaTools';

export const createConnectorTables: SchemaStep = () => [];
