import {
  INVITE_GAP_MS,
  type Candidate,
  type Caution,
  type Obstacle,
  type PauseCause,
  type Person,
} from '@home-care-crm/core/reviews/invites';
import { sql } from 'kysely';
import { isoTime } from '../../platform/clock';
import { inBatches } from '../../platform/database/batches';
import type { ContactRow } from '../../platform/database/tables/contacts';
import type { Reading } from '../scope';
import { familiesOf } from './families';
import { lastAskedAt, lastReviewedAt, pauseCause, STILL_QUEUED } from './history';

/** A contact, with all that decides whether to ask them. */
export interface Standing extends ContactRow {
  askedAt: number | null;
  reviewedAt: number | null;
  pausedFor: PauseCause | null;
}

/** In the order given, once each. Another business's contacts are left out. */
export async function standingsOf(scope: Reading, contactIds: string[]): Promise<Standing[]> {
  const ids = [...new Set(contactIds)];
  if (ids.length === 0) return [];
  const rows = await scope.db
    .selectFrom('contacts')
    .selectAll()
    .select([
      lastAskedAt(scope).as('askedAt'),
      lastReviewedAt(scope).as('reviewedAt'),
      pauseCause.$castTo<PauseCause | null>().as('pausedFor'),
    ])
    .where('id', 'in', ids)
    // As an expression, so that SQLite goes by id rather than through the business's contacts.
    .where(sql`"businessId" || ''`, '=', scope.businessId)
    .execute();
  const byId = new Map(rows.map(row => [row.id, row]));
  return ids.flatMap(id => byId.get(id) ?? []);
}

const wasAskedLately = ({ now }: Reading, { askedAt }: Standing): boolean =>
  askedAt !== null && now - askedAt < INVITE_GAP_MS;

export function obstacleFor(scope: Reading, standing: Standing): Obstacle | null {
  const { askedAt, pausedFor } = standing;
  if (pausedFor) return { reason: 'paused', cause: pausedFor };
  if (standing.optOutBy) return { reason: 'opted_out' };
  if (!standing.phone) return { reason: 'no_phone' };
  if (standing.practice && scope.business.line !== 'practice')
    return { reason: 'practice_contact' };
  if (askedAt === null || !wasAskedLately(scope, standing)) return null;
  if (askedAt === STILL_QUEUED) return { reason: 'already_queued' };
  const againAt = isoTime(askedAt + INVITE_GAP_MS);
  return { reason: 'asked_recently', askedAt: isoTime(askedAt), againAt };
}

export function presentPerson(row: Pick<ContactRow, keyof Person>): Person {
  const { id, threadId, name, phone } = row;
  return { id, threadId, name, phone, named: row.named === 1 };
}

/** When they are asked `together`, each is weighed against those who come before. */
export async function presentCandidates(
  scope: Reading,
  standings: Standing[],
  { together = false } = {},
): Promise<Candidate[]> {
  const families = await familiesOf(
    scope,
    standings.map(({ id }) => id),
  );
  const relatives: Standing[] = [];
  for (const ids of inBatches([...new Set([...families.values()].flat())])) {
    relatives.push(...(await standingsOf(scope, ids)));
  }
  const asked = new Map(
    relatives.filter(other => wasAskedLately(scope, other)).map(({ id, name }) => [id, name]),
  );

  return standings.map(standing => {
    const { id, type, language } = standing;
    const obstacle = obstacleFor(scope, standing);
    const [relative] = families.get(id)?.flatMap(other => asked.get(other) ?? []) ?? [];
    const cautions: Caution[] = [];
    if (type === 'caregiver') cautions.push({ type });
    if (standing.reviewedAt !== null) cautions.push({ type: 'reviewed' });
    if (relative) cautions.push({ type: 'same_circle', name: relative });
    if (together && !obstacle) asked.set(id, standing.name);
    return { ...presentPerson(standing), type, language, obstacle, cautions };
  });
}
