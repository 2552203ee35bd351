import type { Message } from '@home-care-crm/core/conversations/message';
import type { TimelinePage } from '@home-care-crm/core/conversations/timeline';
import { useMutation } from '@tanstack/react-query';
import { startTransition, useMemo, useState } from 'react';
import { extendTimeline, type TimelineAnchor } from '../../services/thread/timelineCache';
import { itemsIn, rangeAround, slideRange } from '../../utils/timelineRange';
import { useOnline } from '../useOnline';

type Edge = 'older' | 'newer';
const CURSORS = { older: 'nextCursor', newer: 'newerCursor' } as const;

interface DrawnRangeOptions {
  threadId: string;
  stretch: TimelinePage;
  anchor?: TimelineAnchor;
  openAtId?: string;
}

interface Drawn {
  items: Message[];
  /** There is more of the thread beyond this edge of what is drawn. */
  more: Record<Edge, boolean>;
  /** The last page could not be fetched, and is not asked for again until `retry`. */
  failed: boolean;
  approach: (edge: Edge) => void;
  retry: () => void;
}

/** The part of a stretch that is drawn. Nearing an edge slides it, or fetches the next page. */
export function useDrawnRange({ threadId, stretch, anchor, openAtId }: DrawnRangeOptions): Drawn {
  const online = useOnline();
  const [range, setRange] = useState(() =>
    rangeAround(
      stretch.items,
      Math.max(
        0,
        stretch.items.findIndex(({ id }) => id === openAtId),
      ),
    ),
  );
  const paging = useMutation({
    mutationFn: (edge: Edge) => extendTimeline(threadId, anchor, CURSORS[edge]),
    meta: { showsOwnError: true },
  });
  const items = useMemo(() => itemsIn(stretch.items, range), [stretch.items, range]);
  const failed = paging.isError && !paging.error.offline;

  function approach(edge: Edge): void {
    const slid = slideRange(stretch.items, items, edge);
    if (slid) startTransition(() => setRange(slid));
    else if (stretch[CURSORS[edge]] && online && !paging.isPending && !failed) paging.mutate(edge);
  }

  return {
    items,
    more: {
      older: stretch.nextCursor !== null || items.at(-1) !== stretch.items.at(-1),
      newer: stretch.newerCursor !== null || items[0] !== stretch.items[0],
    },
    failed,
    approach,
    retry: paging.reset,
  };
}
