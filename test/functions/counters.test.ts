import { Timestamp } from 'firebase-admin/firestore';
import { firestore } from '../../functions/core/admin';
import { storeCount } from '../../functions/core/counters';

async function createParent(fields) {
  const parent = firestore.collection('counterParents').doc();
  if (fields) await parent.set(fields);
  await parent.collection('children').add({});
  await storeCount(parent, 'childCount', parent.collection('children'));
  return parent.get();
}

it('stores the current count', async () => {
  expect((await createParent({ childCount: 7 })).get('childCount')).toBe(1);
});

it('keeps a count that was read later', async () => {
  const countedAt = { childCount: Timestamp.fromMillis(Date.now() + 60_000) };
  expect((await createParent({ childCount: 7, countedAt })).get('childCount')).toBe(7);
});

it('does not recreate a deleted document', async () => {
  expect((await createParent(null)).exists).toBe(false);
});
