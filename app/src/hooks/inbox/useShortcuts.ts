export type Shortcuts = Record<string, () => void>;

/** A phone has no keys to listen to. */
export function useShortcuts(_shortcuts: Shortcuts, _active: boolean): void {}
