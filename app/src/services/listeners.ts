interface Listeners<Args extends unknown[], Result> {
  add: (listener: (...args: Args) => Result) => () => void;
  notify: (...args: Args) => Result[];
}

export function createListeners<Args extends unknown[], Result = void>(): Listeners<Args, Result> {
  const listeners = new Set<(...args: Args) => Result>();
  return {
    add: listener => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notify: (...args) => [...listeners].map(listener => listener(...args)),
  };
}
