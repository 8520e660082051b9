import { z } from 'zod';

export const weekdaySchema = z.enum(['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun']);
export type Weekday = z.infer<typeof weekdaySchema>;
export const WEEKDAYS = weekdaySchema.options;

export const shiftSchema = z.enum(['morning', 'afternoon', 'evening', 'night']);
export type Shift = z.infer<typeof shiftSchema>;
export const SHIFTS = shiftSchema.options;

export interface Schedule {
  weekdays: Weekday[];
  shifts: Shift[];
}

const freeWeekdaysSchema = z.array(weekdaySchema).max(WEEKDAYS.length);

/** The weekday × shift grid of a student's free time: the free weekdays of each shift. */
export const availabilitySchema = z.object({
  morning: freeWeekdaysSchema,
  afternoon: freeWeekdaysSchema,
  evening: freeWeekdaysSchema,
  night: freeWeekdaysSchema,
});
export type Availability = z.infer<typeof availabilitySchema>;

export const EMPTY_AVAILABILITY: Availability = {
  morning: [],
  afternoon: [],
  evening: [],
  night: [],
};

export function isAvailabilityEmpty(availability: Availability): boolean {
  return SHIFTS.every((shift) => availability[shift].length === 0);
}

/** Flips one cell of the grid, keeping weekdays in calendar order. */
export function toggleAvailability(
  availability: Availability,
  weekday: Weekday,
  shift: Shift,
): Availability {
  const freeWeekdays = WEEKDAYS.filter(
    (candidate) => availability[shift].includes(candidate) !== (candidate === weekday),
  );
  return { ...availability, [shift]: freeWeekdays };
}

/**
 * Whether, for one of the schedule's shifts, the student is free on all its weekdays.
 * A schedule without weekdays or shifts is unknown and never fits.
 */
export function fitsAvailability(schedule: Schedule, availability: Availability): boolean {
  if (schedule.weekdays.length === 0) return false;
  for (const shift of schedule.shifts) {
    if (includesAll(availability[shift], schedule.weekdays)) return true;
  }
  return false;
}

function includesAll(freeWeekdays: Weekday[], weekdays: Weekday[]): boolean {
  return (
    freeWeekdays.length >= weekdays.length &&
    weekdays.every((weekday) => freeWeekdays.includes(weekday))
  );
}
