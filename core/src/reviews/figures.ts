import { TZDate } from '@date-fns/tz';
import type { IsoTime } from '../common/types';

export const PERIODS = ['7d', '4w', '6m', '12m'] as const;
export type Period = (typeof PERIODS)[number];

/** What came of the invitations that were sent in some span. */
export interface Funnel {
  sent: number;
  delivered: number;
  clicked: number;
  reviewed: number;
}

export interface ReviewFigures extends Funnel {
  period: Period;
  bars: (Funnel & { from: IsoTime })[];
  /** Of every review posted in the period, invited or not. */
  rating: { count: number; average: number | null; previousAverage: number | null };
  totals: { invites: number; reviews: number; unanswered: number };
}

/** With no `days`, each bar is a calendar month. */
export const PERIOD_BARS: Record<Period, { count: number; days?: number }> = {
  '7d': { count: 7, days: 1 },
  '4w': { count: 4, days: 7 },
  '6m': { count: 6 },
  '12m': { count: 12 },
};

export interface Span {
  from: number;
  until: number;
}

export interface PeriodSpans {
  bars: Span[];
  whole: Span;
  /** As many bars again, just before. */
  previous: Span;
}

/** Bars meet at midnight in the time zone, and the last one holds `now`. */
export function spansOf(period: Period, now: number, timeZone: string): PeriodSpans {
  const { count, days } = PERIOD_BARS[period];
  const local = new TZDate(now, timeZone);
  const [year, month, day] = [local.getFullYear(), local.getMonth(), local.getDate()];
  const edge = (barsBack: number): number =>
    (days
      ? new TZDate(year, month, day + 1 - barsBack * days, timeZone)
      : new TZDate(year, month + 1 - barsBack, 1, timeZone)
    ).getTime();
  const [from, until] = [edge(count), edge(0)];
  const starts = Array.from({ length: count }, (_, index) => edge(count - index));
  return {
    bars: starts.map((start, index) => ({ from: start, until: starts[index + 1] ?? until })),
    whole: { from, until },
    previous: { from: edge(2 * count), until: from },
  };
}
