import { Command } from 'commander';
import { SECOND } from '../platform/clock';
import { readSettings, type Settings } from '../platform/settings';
import { startServer } from '../server';
import { tell } from './shared';

const STOP_PATIENCE = 20 * SECOND;

function stopOnSignal(close: () => Promise<void>): void {
  let stopping = false;
  const stop = (): void => {
    // Under npm, Ctrl+C arrives twice.
    if (stopping) return;
    stopping = true;
    setTimeout(() => process.exit(1), STOP_PATIENCE);
    void close().then(() => process.exit(0));
  };
  process.on('SIGINT', stop).on('SIGTERM', stop);
}

/** Serves until a signal, then finishes the requests and sends that are under way. */
export async function serve(settings: Settings): Promise<void> {
  const server = await startServer({ settings });
  stopOnSignal(() => server.close());
  tell(`Home Care CRM is listening on ${server.url}`);
}

export const serveCommand = new Command('serve')
  .description('serve the app and its API (the default)')
  .action(() => serve(readSettings(process.env)));
