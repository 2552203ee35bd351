import { Argument, program } from 'commander';
import { refreshBuild, refreshSqliteDriver } from './build/refresh';
import { targets, type TargetName } from './build/targets';
import { messageOf, say } from './support/shell';

program
  .name('npm run build --')
  .description('Builds into dist/ whatever is missing or stale.')
  .addArgument(new Argument('[parts...]', 'only these').choices(Object.keys(targets)))
  .action(async (names: TargetName[]) => {
    await Promise.all([refreshBuild(names.length ? names : undefined), refreshSqliteDriver()]);
  });

await program.parseAsync().catch((error: unknown) => {
  say(messageOf(error));
  process.exitCode = 1;
});
