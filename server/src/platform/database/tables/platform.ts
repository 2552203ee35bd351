import type { BusinessRecord, JsonText } from './values';

export interface JobRow extends BusinessRecord {
  kind: string;
  /** At most one job of a kind waits under a key. */
  key: string;
  payload: JsonText<unknown>;
  /** While the job runs, the end of its claim. */
  runAt: number;
  attempts: number;
}

export interface PlatformTables {
  secrets: { name: string; value: string };
  leases: { name: string; holder: string; expiresAt: number };
  jobs: JobRow;
}
