export type ConnectorTables = Record<never, never>;
