import type { SchemaStep } from '../schemaTools';

export const createNotificationTables: SchemaStep = () => [];
