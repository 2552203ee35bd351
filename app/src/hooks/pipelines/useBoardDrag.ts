import type { Opportunity, Stage } from '@home-care-crm/core/pipelines/types';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStableCallback } from '../useStableCallback';
import { useStillWhileDragging } from './useStillWhileDragging';

export const BOARD = { gutter: 16, columnWidth: 320, gap: 12 } as const;

/** A card held this near a side scrolls the board that way, by so much each frame. */
const EDGE = { width: 48, step: 7, everyMs: 16 };

interface Pointer {
  /** Within the card. */
  x: number;
  y: number;
  absoluteX: number;
  absoluteY: number;
}

/** What a card reports. These stay the same from one render to the next. */
export interface DragHandlers {
  lift: (card: Opportunity, pointer: Pointer) => void;
  follow: (pointer: Pointer) => void;
  release: (isDropped: boolean) => void;
}

interface BoardDrag {
  frameRef: RefObject<View | null>;
  scrollerRef: RefObject<ScrollView | null>;
  noteScroll: (offset: number) => void;
  handlers: DragHandlers;
  held?: Opportunity;
  overStageId?: string;
  /** The held card's corner, within the frame. */
  corner: SharedValue<{ x: number; y: number }>;
}

export function useBoardDrag(
  stages: Stage[],
  onDrop: (card: Opportunity, stageId: string) => void,
): BoardDrag {
  const frameRef = useRef<View>(null);
  const scrollerRef = useRef<ScrollView>(null);
  const place = useRef({ left: 0, top: 0, width: 0, scrolled: 0, x: 0, gripX: 0, gripY: 0 });
  const corner = useSharedValue({ x: 0, y: 0 });
  const [held, setHeld] = useState<Opportunity>();
  const [overStageId, setOverStageId] = useState<string>();
  useStillWhileDragging(held !== undefined);

  function stageUnderPointer(): string | undefined {
    const along = place.current.x + place.current.scrolled - BOARD.gutter + BOARD.gap / 2;
    return stages[Math.max(0, Math.floor(along / (BOARD.columnWidth + BOARD.gap)))]?.id;
  }

  const follow = useStableCallback(({ absoluteX, absoluteY }: Pointer) => {
    const { left, top, gripX, gripY } = place.current;
    place.current.x = absoluteX - left;
    corner.set({ x: absoluteX - left - gripX, y: absoluteY - top - gripY });
    setOverStageId(stageUnderPointer());
  });
  const lift = useStableCallback((card: Opportunity, pointer: Pointer) => {
    setHeld(card);
    frameRef.current?.measureInWindow((left, top, width) => {
      Object.assign(place.current, { left, top, width, gripX: pointer.x, gripY: pointer.y });
      follow(pointer);
    });
  });
  const release = useStableCallback((isDropped: boolean) => {
    const stageId = stageUnderPointer();
    if (isDropped && held && stageId) onDrop(held, stageId);
    setHeld(undefined);
  });
  const noteScroll = useStableCallback((offset: number) => {
    place.current.scrolled = offset;
    if (held) setOverStageId(stageUnderPointer());
  });

  useEffect(() => {
    if (!held) return;
    const timer = setInterval(() => {
      const { x, width, scrolled } = place.current;
      const way = Number(x > width - EDGE.width) - Number(x < EDGE.width);
      if (way) scrollerRef.current?.scrollTo({ x: scrolled + way * EDGE.step, animated: false });
    }, EDGE.everyMs);
    return () => clearInterval(timer);
  }, [held]);

  const handlers = useMemo(() => ({ lift, follow, release }), [lift, follow, release]);
  return { frameRef, scrollerRef, noteScroll, handlers, held, overStageId, corner };
}
