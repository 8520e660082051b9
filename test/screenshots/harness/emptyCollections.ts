import type { Page } from '@playwright/test';

const LISTEN_CHANNEL_PATTERN = /\/google\.firestore\.v1\.Firestore\/Listen\/channel/;

/** A `beforeLoad` that sets the limit of each query on these collections to 0. */
export function emptyCollections(...collectionIds: string[]) {
  return (page: Page) =>
    page.route(LISTEN_CHANNEL_PATTERN, (route) => {
      const form = new URLSearchParams(route.request().postData() ?? '');
      if (!form.has('ofs')) return route.fallback();
      for (const [name, json] of [...form]) {
        if (collectionIds.some((id) => json.includes(`"collectionId":"${id}"`))) {
          form.set(name, json.replace(/"limit":\d+/, '"limit":0'));
        }
      }
      return route.continue({ postData: form.toString() });
    });
}
