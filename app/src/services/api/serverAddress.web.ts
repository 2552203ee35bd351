// The server that served the page is the one that the page talks to.
export const asksForServerAddress = false;

export const serverAddress = (): string => window.location.origin;

export const restoreServerAddress = (): Promise<void> => Promise.resolve();

export const saveServerAddress = (): Promise<void> => Promise.resolve();
