import { text } from 'node:stream/consumers';
import { createTextSchema } from '@amberlane/contracts';
import { passwordSchema } from '@amberlane/contracts/admin';
import dotenv from 'dotenv';
import { read } from 'read';
import { z } from 'zod';
import { createDatabase } from './config/database';
import { ConfigurationError, parseDatabaseUrl, runEntryPoint } from './config/environment';
import { migrateDatabase } from './migrate';
import { saveDispatcher } from './services/admin/dispatchers';

const USAGE = 'Usage: npm run create-dispatcher -- USERNAME ["Full Name"]';
const nameSchema = createTextSchema(100).regex(/^[^-]/);
const argumentsSchema = z.tuple([nameSchema, nameSchema.optional()]);

/** The password is not an argument, because the shell's history and the process list would show it. */
async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) return read({ prompt: 'Password: ', silent: true });
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

await runEntryPoint(async () => {
  const commandArguments = argumentsSchema.safeParse(process.argv.slice(2)).data;
  if (!commandArguments) throw new ConfigurationError(USAGE);
  const [username, fullName] = commandArguments;

  dotenv.config({ quiet: true });
  const databaseUrl = parseDatabaseUrl(process.env);
  const password = await readPassword();
  const passwordIssue = passwordSchema.safeParse(password).error?.issues[0];
  if (passwordIssue) throw new ConfigurationError(`Invalid password. ${passwordIssue.message}.`);

  await migrateDatabase(databaseUrl);
  const database = createDatabase(databaseUrl);
  const outcome = await saveDispatcher(database, { username, fullName, password }).finally(() =>
    database.$client.end(),
  );
  console.log(
    outcome === 'created' ? `Created dispatcher ${username}.` : `Reset the password of ${username}.`,
  );
});
