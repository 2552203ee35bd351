import type { ReactNode, Ref } from 'react';

export interface ScrollerHandle {
  scrollToEnd: () => void;
}

export interface ScrollerProps {
  ref: Ref<ScrollerHandle>;
  label: string;
  rows: { key: string; node: ReactNode }[];
  /** Opens with this row near the top; otherwise at the end. */
  openAt?: string;
  /** The last row is the thread's last, so a reader who is there stays there as more arrive. */
  reachesEnd: boolean;
  onNearEdge: (edge: 'older' | 'newer') => void;
  onAwayFromEnd: (away: boolean) => void;
}

/** Leaves a little of what came before in sight. */
export const OPENING_MARGIN = 72;
export const AT_END_WITHIN = 48;
const NEAR_EDGE_WITHIN = 800;

/** `slack` is how far the content can scroll. Never both edges at once, or the range would shake. */
export function edgeNear(offset: number, slack: number): 'older' | 'newer' | null {
  const reach = Math.min(NEAR_EDGE_WITHIN, slack / 3);
  if (offset <= reach) return 'older';
  return slack - offset <= reach ? 'newer' : null;
}
