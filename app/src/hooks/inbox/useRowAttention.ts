export interface RowAttention {
  /** A mouse is over the row, or the keyboard's focus is in it. */
  attended: boolean;
  watchers: object;
}

/** A finger does not hover. */
export function useRowAttention(_onContextMenu: () => void): RowAttention {
  return { attended: false, watchers: {} };
}
