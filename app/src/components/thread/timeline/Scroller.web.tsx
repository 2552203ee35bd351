import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { AT_END_WITHIN, edgeNear, OPENING_MARGIN, type ScrollerProps } from './scrollerProps';

// Safari does not anchor scrolling and no browser does at the very top, so it is done here.
const VIEWPORT: CSSProperties = {
  position: 'relative',
  flex: '1 1 0',
  overflowY: 'auto',
  overflowAnchor: 'none',
  overscrollBehavior: 'contain',
  outlineOffset: -2,
};
const CONTENT: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  justifyContent: 'flex-end',
  minHeight: '100%',
  paddingBottom: 8,
};

interface Place {
  atEnd: boolean;
  offset: number;
  /** A row in sight, and where its lower edge was. */
  anchor?: { row: HTMLElement; bottom: number };
}

const bottomOf = (row: HTMLElement): number => row.offsetTop + row.offsetHeight;
const rowsOf = (box: HTMLElement): HTMLElement[] => [
  ...box.querySelectorAll<HTMLElement>('[data-row]'),
];

/** Undoes whatever the rows' coming and going did to the view, and notes the place anew. */
function keepPlace(box: HTMLElement, { atEnd, offset, anchor }: Place, reachesEnd: boolean): Place {
  const slack = box.scrollHeight - box.clientHeight;
  const shift = anchor?.row.isConnected ? bottomOf(anchor.row) - anchor.bottom : 0;
  const movedUp = box.scrollTop < Math.min(offset, slack) - 1;
  if (atEnd && !movedUp) box.scrollTop = slack;
  // Losing rows above can make the browser cut the offset short before we see it.
  else if (shift !== 0) box.scrollTop = (shift < 0 ? offset : box.scrollTop) + shift;

  const { scrollTop } = box;
  // The first rows are a spinner and a date, which do not stay when older rows come.
  const row = rowsOf(box)
    .slice(2)
    .find(candidate => bottomOf(candidate) > scrollTop);
  return {
    atEnd: reachesEnd && slack - scrollTop < (movedUp ? 2 : AT_END_WITHIN),
    offset: scrollTop,
    anchor: row && { row, bottom: bottomOf(row) },
  };
}

export function Scroller({
  ref,
  label,
  rows,
  openAt,
  reachesEnd,
  onNearEdge,
  onAwayFromEnd,
}: ScrollerProps): ReactElement {
  const viewport = useRef<HTMLDivElement>(null);
  const place = useRef<Place | null>(null);

  const settle = useStableCallback(() => {
    const box = viewport.current;
    // A screen under another has no height.
    if (!box || box.clientHeight === 0) return;
    const opening = place.current ? undefined : rowsOf(box).find(row => row.dataset.row === openAt);
    if (opening) box.scrollTop = opening.offsetTop - OPENING_MARGIN;
    place.current = keepPlace(box, place.current ?? { atEnd: !opening, offset: 0 }, reachesEnd);
    const slack = box.scrollHeight - box.clientHeight;
    const edge = edgeNear(box.scrollTop, slack);
    if (edge) onNearEdge(edge);
    onAwayFromEnd(!reachesEnd || slack - box.scrollTop >= AT_END_WITHIN);
  });

  useImperativeHandle(ref, () => ({
    scrollToEnd: () => {
      place.current = { atEnd: true, offset: 0 };
      settle();
    },
  }));
  useLayoutEffect(() => settle(), [settle, rows]);
  useLayoutEffect(() => {
    const observer = new ResizeObserver(() => settle());
    for (const box of [viewport.current, viewport.current?.firstElementChild]) {
      if (box) observer.observe(box);
    }
    return () => observer.disconnect();
  }, [settle]);

  return (
    <div
      ref={viewport}
      role="log"
      aria-label={label}
      // Paging back adds rows that are not news.
      aria-live="off"
      tabIndex={0}
      style={VIEWPORT}
      onScroll={() => settle()}
    >
      <div style={CONTENT}>
        {rows.map(({ key, node }) => (
          <div key={key} data-row={key}>
            {node}
          </div>
        ))}
      </div>
    </div>
  );
}
