import { z } from 'zod';
import type { CallableContract } from '../common/callable';
import { toTimeMs } from '../common/dates';
import { createLineSchema, createTextSchema, daySchema, idSchema } from '../common/fields';

export const MAX_EVENT_TITLE_LENGTH = 100;
export const MAX_EVENT_PLACE_LENGTH = 160;
export const MAX_EVENT_DESCRIPTION_LENGTH = 2000;
const MAX_EVENT_CAPACITY = 10_000;

const eventFieldsSchema = z.object({
  title: createLineSchema(1, MAX_EVENT_TITLE_LENGTH),
  description: createTextSchema(1, MAX_EVENT_DESCRIPTION_LENGTH),
  place: createLineSchema(1, MAX_EVENT_PLACE_LENGTH),
  day: daySchema,
  time: z.iso.time({ precision: -1 }),
  capacity: z.number().int().min(1).max(MAX_EVENT_CAPACITY).nullable(),
});

/** Blank text is no limit. Spaces and commas may group the thousands. */
function parseCapacity(text: string): number | null {
  const digits = text.replace(/\s|,(?=\d{3})/g, '');
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export const eventFormSchema = eventFieldsSchema
  .extend({ capacity: z.string().transform(parseCapacity).pipe(eventFieldsSchema.shape.capacity) })
  .refine(({ day, time }) => !(toTimeMs(day, time) <= Date.now()), {
    path: ['time'],
    message: 'event_start_in_past',
  });

export const saveEventContract = {
  name: 'saveEvent',
  input: eventFieldsSchema.extend({ eventId: idSchema }),
  output: z.null(),
} satisfies CallableContract;

export const cancelEventContract = {
  name: 'cancelEvent',
  input: z.object({ eventId: idSchema }),
  output: z.null(),
} satisfies CallableContract;

export const setEventRegistrationContract = {
  name: 'setEventRegistration',
  input: z.object({ eventId: idSchema, isRegistered: z.boolean() }),
  output: z.null(),
} satisfies CallableContract;
