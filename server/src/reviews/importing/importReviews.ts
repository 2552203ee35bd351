import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Language } from '@home-care-crm/core/common/language';
import type { RowNote } from '@home-care-crm/core/imports/files';
import type { ReviewImportResult } from '@home-care-crm/core/reviews/types';
import type { Tx } from '../../platform/context';
import { inBatches } from '../../platform/database/batches';
import { findTwins, storeOwnReview, twinKey, type OwnReview } from '../results/ownReviews';
import type { Reading } from '../scope';
import type { ReviewFile, RowPhrase } from './readReviews';

const REVIEWS_PER_WRITE = 10;

/** A file may hold two reviews that look the same, such as five stars from "A Google user". */
type NumberedReview = OwnReview & { twinsBefore: number };

async function numbered(scope: Reading, reviews: OwnReview[]): Promise<NumberedReview[]> {
  const seen = new Map<string, number>();
  const all: NumberedReview[] = [];
  for (const batch of inBatches(reviews)) {
    for (const review of batch) {
      const key = twinKey(scope, review);
      // Nobody writes the same words twice in a day: that is a repeated row.
      const twinsBefore = review.text ? 0 : (seen.get(key) ?? 0);
      if (!review.text || !seen.has(key)) all.push({ ...review, twinsBefore });
      seen.set(key, twinsBefore + 1);
    }
    await nextTurn();
  }
  return all;
}

async function newAmong(scope: Reading, reviews: NumberedReview[]): Promise<NumberedReview[]> {
  const fresh: NumberedReview[] = [];
  for (const review of reviews) {
    if ((await findTwins(scope, review)).length <= review.twinsBefore) fresh.push(review);
  }
  return fresh;
}

async function storeNew(tx: Tx, reviews: NumberedReview[]): Promise<number> {
  const fresh = await newAmong(tx, reviews);
  for (const review of fresh) await storeOwnReview(tx, review);
  return fresh.length;
}

/** Each write looks again for what is known, so a run that is repeated or cut short is safe. */
export async function importReviews(
  scope: Reading,
  file: ReviewFile,
  { dryRun, language }: { dryRun: boolean; language: Language },
): Promise<ReviewImportResult> {
  let created = 0;
  for (const batch of inBatches(await numbered(scope, file.reviews), REVIEWS_PER_WRITE)) {
    await nextTurn();
    created += dryRun
      ? (await newAmong(scope, batch)).length
      : await scope.ctx.write(scope.businessId, tx => storeNew(tx, batch));
  }
  const notes = (rows: RowPhrase[]): RowNote[] =>
    rows.map(({ row, phrase }) => ({ row, message: phrase[language] }));
  const known = file.reviews.length - created;
  return { created, known, skipped: notes(file.skipped), warnings: notes(file.warnings) };
}
