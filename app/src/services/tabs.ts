// A phone runs one copy of the app, so it has no other tabs to take turns with or hear from.

export const oneTabAtATime = <Result>(
  _lock: string,
  work: () => Promise<Result>,
): Promise<Result> => work();

export const watchOtherTabs =
  (_onStored: (key: string, value: string | null) => void): (() => void) =>
  () =>
    undefined;
