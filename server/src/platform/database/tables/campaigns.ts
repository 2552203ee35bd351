export type CampaignTables = Record<never, never>;
