import type { Page } from '@playwright/test';
import { FIRESTORE_EMULATOR_URL } from '../../../dev/emulators/addresses';

const LISTEN_CHANNEL_PATTERN = /\/google\.firestore\.v1\.Firestore\/Listen\/channel/;
const MESSAGE_FIELD_PATTERN = /^req\d+___data__$/;

interface ListenMessage {
  addTarget?: { targetId: number };
  removeTarget?: number;
}

/**
 * Leaves unanswered each Firestore read whose request, as JSON, satisfies `shouldHold`.
 *
 * The SDK multiplexes all reads over one WebChannel, as numbered messages in form-encoded POSTs.
 * The held reads' messages are removed and the rest are renumbered.
 */
export async function holdReads(page: Page, shouldHold: (requestJson: string) => boolean) {
  const heldTargetIds = new Set<number | undefined>();
  let nextOffset = 0;

  function isHeld(messageJson: string) {
    const { addTarget, removeTarget }: ListenMessage = JSON.parse(messageJson);
    if (addTarget && shouldHold(messageJson)) heldTargetIds.add(addTarget.targetId);
    return heldTargetIds.has(addTarget?.targetId ?? removeTarget);
  }

  await page.route(LISTEN_CHANNEL_PATTERN, (route) => {
    const form = new URLSearchParams(route.request().postData() ?? '');
    if (!form.has('ofs')) return route.fallback();
    const isNewChannel = !new URL(route.request().url()).searchParams.has('SID');
    if (isNewChannel) nextOffset = 0;

    const messageFields = [...form].filter(([name]) => MESSAGE_FIELD_PATTERN.test(name));
    const messages = messageFields.map(([, json]) => json).filter((json) => !isHeld(json));
    messageFields.forEach(([name]) => form.delete(name));
    messages.forEach((json, index) => form.set(`req${index}___data__`, json));
    form.set('count', String(messages.length));
    form.set('ofs', String(nextOffset));
    nextOffset += messages.length;
    return route.continue({ postData: form.toString() });
  });

  // Counts are plain HTTP requests.
  await page.route(`${FIRESTORE_EMULATOR_URL}/v1/**`, async (route) => {
    if (!shouldHold(route.request().postData() ?? '')) await route.fallback();
  });
}
