import { emailSchema } from '@garaa/domain/auth/signIn';
import { z } from 'zod';
import { setEditorRole } from '../functions/moderation/setEditorRole';

const argumentsSchema = z.tuple([z.enum(['grant', 'revoke']), emailSchema]);

async function runCommand(): Promise<void> {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2)).data;
  if (!parsedArguments) throw new Error('Usage: npm run editor -- grant|revoke <email>');
  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  if (!projectId) throw new Error('Set GOOGLE_CLOUD_PROJECT to the id of the Firebase project');
  const [action, email] = parsedArguments;
  await setEditorRole(email, action === 'grant');
  console.log(
    `${email} now has role=${action === 'grant' ? 'editor' : 'student'} in projectId=${projectId}`,
  );
}

runCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
