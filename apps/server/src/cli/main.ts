import { Command } from 'commander';
import { exitWithError } from '../exit-with-error';
import { buildProductCommand, buildStoreCommand, buildUserImportCommand } from './import-commands';
import { buildUserCommand } from './user-command';

await new Command('npm run admin --')
  .description('Administers the Field Visit database that DATABASE_URL names.')
  .addCommand(buildUserCommand().addCommand(buildUserImportCommand()))
  .addCommand(buildStoreCommand())
  .addCommand(buildProductCommand())
  .parseAsync()
  .catch(exitWithError);
