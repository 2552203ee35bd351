import { Command } from 'commander';
import { giveNumber } from '../numbers/givenNumbers';
import { tell, withContext } from './shared';

const addCommand = new Command('add')
  .description('give a number from your carrier to a business')
  .argument('<number>', 'such as +12025550100')
  .requiredOption('--for <email>', 'the e-mail of one of its admins')
  .action((typed: string, options: { for: string }) =>
    withContext(async ({ db }) => {
      const { number, businessName } = await giveNumber(db, typed, options.for);
      tell(`${businessName} can now connect ${number} in Settings, under Business number.`);
    }),
  );

export const numberCommand = new Command('number')
  .description('manage real business numbers')
  .addCommand(addCommand);
