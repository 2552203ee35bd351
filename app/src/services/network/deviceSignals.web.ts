const SIGNALS = ['online', 'offline', 'focus'];

export function watchDeviceSignals(onSignal: () => void): () => void {
  for (const name of SIGNALS) window.addEventListener(name, onSignal);
  return () => {
    for (const name of SIGNALS) window.removeEventListener(name, onSignal);
  };
}
