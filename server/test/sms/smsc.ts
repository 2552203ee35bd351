import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished } from 'vitest';
import { programPath } from '../../../scripts/support/programs';
import { eventually } from '../support/listener';

/** How the SMSC treats its next submits; a hexadecimal step is a status to refuse with. */
type Step = 'accept' | 'cut' | 'ignore' | 'receipt_first' | `0x${string}`;

export interface TextOrder {
  do: 'text';
  from: string;
  to: string;
  text: string;
  ton?: number;
  style?: 'header' | 'sar' | 'payload';
  reference?: number;
  positions?: number[];
}

type Order =
  | { do: 'cut' | 'fall_silent' | 'enquire' | 'unbind' | 'garbage' }
  | { do: 'script'; steps: Step[] }
  | { do: 'receipt'; id: string; stat: string }
  | TextOrder;

/** Which fields are filled depends on the event. */
interface Report {
  event: string;
  port: number;
  status: number;
  version: number;
  step: Step;
  id: string;
  from: string;
  to: string;
  text: string;
  header: number[];
  wantsReceipt: number;
}

export interface Smsc {
  port: number;
  url: string;
  order(order: Order): Promise<void>;
  seen(event: string): Report[];
  /** Waits until the event has happened `count` times in all. */
  until(event: string, count?: number): Promise<Report[]>;
}

export async function startSmsc(): Promise<Smsc> {
  const script = fileURLToPath(new URL('smsc.pl', import.meta.url));
  const child = spawn(programPath('net-smpp'), [script], { stdio: ['pipe', 'pipe', 'ignore'] });
  onTestFinished(() => void child.kill());
  const reports: Report[] = [];
  createInterface(child.stdout).on('line', line => reports.push(JSON.parse(line) as Report));

  const seen = (event: string): Report[] => reports.filter(report => report.event === event);
  const until = (event: string, count = 1): Promise<Report[]> =>
    eventually(() => {
      expect(seen(event).length, `times the SMSC saw ${event}`).toBeGreaterThanOrEqual(count);
      return seen(event);
    });
  let orders = 0;
  const order = async (given: Order): Promise<void> => {
    child.stdin.write(`${JSON.stringify(given)}\n`);
    await until('done', ++orders);
  };

  const port = (await until('listening'))[0]?.port ?? 0;
  return { port, url: `smpp://agency:p%40ss@127.0.0.1:${port}`, order, seen, until };
}
