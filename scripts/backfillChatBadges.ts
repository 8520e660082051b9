import { backfillChatBadges } from '../functions/chats/chatBadges';

async function runCommand(): Promise<void> {
  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  if (!projectId) throw new Error('Set GOOGLE_CLOUD_PROJECT to the id of the Firebase project');
  await backfillChatBadges();
  console.log(`Every unread conversation is in its member's badge in projectId=${projectId}`);
}

runCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
