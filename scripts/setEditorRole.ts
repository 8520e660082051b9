import { emailSchema } from '@garaa/domain/auth/signIn';
import { z } from 'zod';
import { setEditorRole } from '../functions/moderation/setEditorRole';

const argumentsSchema = z.tuple([z.enum(['grant', 'revoke']), emailSchema]);

async function runCommand(): Promise<void> {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2)).data;
  if (!parsedArguments) throw new Error('Usage: npm run editor -- grant|revoke <email>');
  const [action, email] = parsedArguments;
  await setEditorRole(email, action === 'grant');
  console.log(`${email} now has role=${action === 'grant' ? 'editor' : 'student'}`);
}

runCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
