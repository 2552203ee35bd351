export const LIMITS = {
  jsonBytes: 256 * 1024,
  textCharacters: 1600,
  messageCharacters: 10_000,
  nameCharacters: 200,
  attachmentBytes: 10 * 1024 * 1024,
  attachmentsPerMessage: 10,
  importBytes: 20 * 1024 * 1024,
  importRows: 100_000,
  invitesPerRequest: 1000,
  defaultPage: 30,
  largestPage: 200,
} as const;
