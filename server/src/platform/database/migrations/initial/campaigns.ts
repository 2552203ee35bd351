import type { SchemaStep } from '../schemaTools';

export const createCampaignTables: SchemaStep = () => [];
