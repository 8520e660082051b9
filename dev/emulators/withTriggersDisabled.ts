import { HUB_URL } from './addresses';

async function sendHubCommand(path: string): Promise<void> {
  const response = await fetch(`${HUB_URL}${path}`, { method: 'PUT' });
  if (!response.ok) {
    throw new Error(`Emulator hub request failed: path=${path} status=${response.status}`);
  }
}

/** Runs `operation` with no trigger firing. Enabling them again reloads the functions. */
export async function withTriggersDisabled<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  await sendHubCommand('/functions/disableBackgroundTriggers');
  try {
    return await operation();
  } finally {
    await sendHubCommand('/functions/enableBackgroundTriggers');
  }
}
