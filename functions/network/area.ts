import { FieldValue } from 'firebase-admin/firestore';
import type { Area } from '../core/area';
import { writeInBatches } from '../core/documents';
import { cancelEvent } from './cancelEvent';
import { deleteClub } from './deleteClub';
import { events, getRegistrationsReference } from './references';
import { saveClub } from './saveClub';
import { saveEvent } from './saveEvent';
import { setEventRegistration } from './setEventRegistration';

export const networkArea: Area = {
  callables: [saveClub, deleteClub, saveEvent, cancelEvent, setEventRegistration],

  deleteUserData: ({ userId }) =>
    writeInBatches(getRegistrationsReference(userId), (batch, registration) => {
      // The precondition fails a concurrent repeat, which would free the seat twice.
      batch.delete(registration.ref, { exists: true });
      batch.update(events.doc(registration.id), { registrationCount: FieldValue.increment(-1) });
    }),
};
