/** Locks exist only on HTTPS and localhost. Elsewhere the server's tolerance of repeats must do. */
export function oneTabAtATime<Result>(lock: string, work: () => Promise<Result>): Promise<Result> {
  return window.isSecureContext ? navigator.locks.request(lock, work) : work();
}

/** Calls back when another tab stores or removes a value. */
export function watchOtherTabs(onStored: (key: string, value: string | null) => void): () => void {
  const listener = ({ key, newValue }: StorageEvent): void => {
    if (key !== null) onStored(key, newValue);
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
