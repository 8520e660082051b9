import { backfillChatBadges } from '../functions/chats/chatBadges';
import { rebuildAlertLookupKeys } from '../functions/jobs/rebuildAlertLookupKeys';

async function runCommand(): Promise<void> {
  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  if (!projectId) throw new Error('Set GOOGLE_CLOUD_PROJECT to the id of the Firebase project');
  await backfillChatBadges();
  await rebuildAlertLookupKeys();
  console.log(`Chat badges and alert lookup keys are up to date in projectId=${projectId}`);
}

runCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
