export type ReplyTables = Record<never, never>;
