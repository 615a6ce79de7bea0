#!/usr/bin/env node
import { APPROVALS } from '@facility/domain/vocabulary';
import type { Approval } from '@facility/domain/vocabulary';
import { Argument, Command, Option } from 'commander';
import { VERSION } from '../installation';
import { isStartupError } from '../startupError';
import type * as Commands from './commands';
import type { Environment } from './environment';
import type { ServeFlags } from './serve';
import { serveInThread } from './serveInThread';

/** Loaded only when one is run, or the server's code would be in memory twice. */
async function run(
  command: (all: typeof Commands, environment: Environment) => Promise<string>,
): Promise<void> {
  const all = await import('./commands');
  console.log(await command(all, all.readEnvironment(process.env)));
}

const program = new Command('facility-booking')
  .description('Booking, memberships and instructor settlement for fitness studios.')
  .version(VERSION)
  .showHelpAfterError('Run facility-booking --help for the commands.')
  .addHelpText(
    'after',
    `
Settings come from the environment (docs/configuration.md lists them all):
  PORT          3000 unless set
  DATA_DIR      the folder of the SQLite database, ./data unless set
  DATABASE_URL  use this PostgreSQL database instead
  PUBLIC_URL    run in live mode, with TRUST_PROXY, and SMTP_URL or SMS_GATEWAY_URL for sign-in codes`,
  );

program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app (the default)')
  .option('--empty', 'start a new local database without the sample studio')
  .addOption(
    new Option('--lan', 'open a throw-away sample studio to phones on this network').conflicts('empty'),
  )
  .allowExcessArguments()
  .action((flags: ServeFlags, { args: [mistyped] }: Command) =>
    mistyped ? program.error(`error: unknown command '${mistyped}'`) : serveInThread(flags),
  );

program
  .command('backup <file>')
  .description('write the whole database to a new file; the server can keep running')
  .action((file: string) => run(({ backup }, environment) => backup(environment, file)));

program
  .command('restore <file>')
  .description('load a backup into a new, empty database')
  .action((file: string) => run(({ restore }, environment) => restore(environment, file)));

program
  .command('go-live')
  .description('turn a local database into a live one; stop the server first')
  .action(() => run(({ makeLive }, environment) => makeLive(environment)));

program
  .command('facilities')
  .description('list the facilities with their ids and owners, newest first')
  .addArgument(new Argument('[approval]', 'only these').choices(APPROVALS))
  .action((approval?: Approval) =>
    run(({ listFacilities }, environment) => listFacilities(environment, approval)),
  );

program
  .command('approve <id>')
  .description('approve a waiting facility, or lift its suspension')
  .action((id: string) => run(({ approve }, environment) => approve(environment, id)));

program
  .command('suspend <id> <reason...>')
  .description('suspend a facility; its operators see the reason')
  .action((id: string, words: string[]) =>
    run(({ suspend }, environment) => suspend(environment, id, words.join(' '))),
  );

program
  .command('copy-to-postgres')
  .description('copy the database in DATA_DIR to an empty one at DATABASE_URL; stop the server first')
  .action(() => run(({ copyToPostgres }, environment) => copyToPostgres(environment)));

program
  .command('check-payments <amount> <currency>')
  .description('test PAYMENT_MODULE with one purchase, which it refunds; use your provider’s sandbox')
  .action(async (amount: string, currency: string) => {
    await run(({ checkPayments }, environment) => checkPayments(environment, amount, currency));
    // The module may keep connections open.
    process.exit(0);
  });

await program.parseAsync().catch((error: unknown) => {
  console.error(isStartupError(error) ? error.message : error);
  process.exit(1);
});
