import { mkdirSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { Argument, program } from 'commander';
import pLimit from 'p-limit';
import { steps, type Step } from './checks/steps';
import { describeTally, sumTallies, tallyStep, type Tally } from './checks/tally';
import { installPrograms } from './support/installPrograms';
import { describeMissing } from './support/programs';
import { messageOf, print, ROOT, runQuietly, secondsSince } from './support/shell';

const REPORTS = join(ROOT, '.cache/reports');
const cores = availableParallelism();

async function runStep(name: string, step: Step, workers: number): Promise<Tally> {
  const start = performance.now();
  const report = join(REPORTS, `${name}.json`);
  rmSync(report, { force: true });
  let succeeded = true;
  try {
    await step.prepare?.();
    for (const command of step.commands(workers, report)) {
      await runQuietly(command, { PLAYWRIGHT_JSON_OUTPUT_FILE: report });
    }
  } catch (error) {
    succeeded = false;
    print(messageOf(error));
  }
  const tally = tallyStep(succeeded, report);
  print(`${succeeded ? '✓' : '✗'} ${name} (${describeTally(tally)}; ${secondsSince(start)})`);
  return tally;
}

async function runChecks(names: string[]): Promise<void> {
  mkdirSync(REPORTS, { recursive: true });
  const chosen = Object.entries(steps).filter(([name]) => !names.length || names.includes(name));
  const missing = await installPrograms(
    chosen.flatMap(([, { needs = [], uses = [] }]) => [...needs, ...uses]),
  );
  const runnable = chosen.filter(([, { needs }]) => !needs?.some(name => missing.includes(name)));

  const shared = runnable.filter(([, step]) => !step.alone);
  const workers = Math.max(1, Math.floor(cores / shared.length));
  const tallies = await pLimit(cores).map(shared, ([name, step]) => runStep(name, step, workers));
  for (const [name, step] of runnable.filter(([, { alone }]) => alone)) {
    tallies.push(await runStep(name, step, Math.min(cores, 4)));
  }

  for (const name of missing) print(`Left out: ${describeMissing(name)}`);
  const total = sumTallies(tallies);
  total[process.env.CI === 'true' ? 'failed' : 'skipped'] += missing.length;
  print(`\n${describeTally(total)}`);
  process.exitCode = total.failed ? 1 : 0;
}

await program
  .name('npm test --')
  .description('Runs every check, or those named.')
  .addArgument(new Argument('[steps...]', 'only these').choices(Object.keys(steps)))
  .action(runChecks)
  .parseAsync();
