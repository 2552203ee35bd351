export type SmsTables = Record<never, never>;
