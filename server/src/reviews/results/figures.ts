import {
  spansOf,
  type Funnel,
  type Period,
  type ReviewFigures,
  type Span,
} from '@home-care-crm/core/reviews/figures';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isoTime } from '../../platform/clock';
import { belongsToLine, type Reading } from '../scope';
import { unansweredReviewIds } from './list';

const countWhere = (condition: RawBuilder<unknown>): RawBuilder<number> =>
  sql`count(*) filter (where ${condition})`;

/** Each step includes the next: a tapped link proves delivery even with no receipt. */
function funnelIn(scope: Reading, { from, until }: Span): Promise<Funnel> {
  const isProven = sql`"clickedAt" is not null or "reviewId" is not null`;
  return scope.db
    .selectFrom('reviewInvites')
    .select([
      countWhere(sql`"status" = 'delivered' or "status" = 'sent' or ${isProven}`).as('sent'),
      countWhere(sql`"status" = 'delivered' or ${isProven}`).as('delivered'),
      sql<number>`count("clickedAt")`.as('clicked'),
      sql<number>`count("reviewId")`.as('reviewed'),
    ])
    .where('businessId', '=', scope.businessId)
    .where(eb => eb.between('sentAt', from, until - 1))
    .where(belongsToLine(scope, 'reviewInvites'))
    .executeTakeFirstOrThrow();
}

async function ratingIn(
  scope: Reading,
  span: Span,
): Promise<{ count: number; average: number | null }> {
  const { count, stars } = await scope.db
    .selectFrom('reviews')
    .select([sql<number>`count(*)`.as('count'), sql<number | null>`sum("rating")`.as('stars')])
    .where('businessId', '=', scope.businessId)
    .where(eb => eb.between('postedAt', span.from, span.until - 1))
    .where(belongsToLine(scope, 'reviews'))
    .executeTakeFirstOrThrow();
  return { count, average: stars === null ? null : stars / count };
}

function readTotals(scope: Reading): Promise<ReviewFigures['totals']> {
  const countOf = (table: string, condition: RawBuilder<SqlBool>): RawBuilder<number> => sql`(
    select count(*) from ${sql.table(table)} where ${condition} and ${belongsToLine(scope, table)})`;
  const isOurs = sql<SqlBool>`"businessId" = ${scope.businessId}`;
  return scope.db
    .selectNoFrom([
      countOf('reviewInvites', isOurs).as('invites'),
      countOf('reviews', isOurs).as('reviews'),
      countOf('reviews', sql`"id" in ${unansweredReviewIds(scope)}`).as('unanswered'),
    ])
    .executeTakeFirstOrThrow();
}

export async function readFigures(scope: Reading, period: Period): Promise<ReviewFigures> {
  const spans = spansOf(period, scope.now, scope.business.timeZone);
  const [bars, rating, previous, totals] = await Promise.all([
    Promise.all(
      spans.bars.map(async span => ({
        from: isoTime(span.from),
        ...(await funnelIn(scope, span)),
      })),
    ),
    ratingIn(scope, spans.whole),
    ratingIn(scope, spans.previous),
    readTotals(scope),
  ]);
  const sumOf = (step: keyof Funnel): number => bars.reduce((sum, bar) => sum + bar[step], 0);
  return {
    sent: sumOf('sent'),
    delivered: sumOf('delivered'),
    clicked: sumOf('clicked'),
    reviewed: sumOf('reviewed'),
    period,
    bars,
    rating: { ...rating, previousAverage: previous.average },
    totals,
  };
}
