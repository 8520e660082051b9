import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import type { Area } from '../core/area';
import { forEachPage } from '../core/documents';
import { cancelEvent } from './cancelEvent';
import { deleteClub } from './deleteClub';
import { events, getRegistrationsReference } from './references';
import { saveClub } from './saveClub';
import { saveEvent } from './saveEvent';
import { setEventRegistration } from './setEventRegistration';

/** The transaction keeps a concurrent repeat from freeing the seat twice. */
function releaseSeat(reference: DocumentReference): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const [registration, event] = await transaction.getAll(reference, events.doc(reference.id));
    if (!registration?.exists) return;
    transaction.delete(reference);
    if (event?.exists)
      transaction.update(event.ref, { registrationCount: FieldValue.increment(-1) });
  });
}

export const networkArea: Area = {
  callables: [saveClub, deleteClub, saveEvent, cancelEvent, setEventRegistration],

  deleteUserData: ({ userId }) =>
    forEachPage(getRegistrationsReference(userId), (registrations) =>
      Promise.all(registrations.map(({ ref }) => releaseSeat(ref))),
    ),
};
