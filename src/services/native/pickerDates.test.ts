import { formatPickerDate, toPickerDates } from './pickerDates';

const range = { mode: 'date', minimumDay: '2027-02-10', maximumDay: '2027-02-20' };

test.each([
  ['2027-02-15', '2027-02-15'],
  ['2027-01-31', '2027-02-10'],
  ['2027-03-01', '2027-02-20'],
])('opens the day %s at %s', (value, expectedDay) => {
  expect(formatPickerDate(toPickerDates({ ...range, value }).value, 'date')).toBe(expectedDay);
});

test('includes the whole of the first and last day', () => {
  expect(toPickerDates({ ...range, value: '2027-02-15' })).toMatchObject({
    minimumDate: new Date(2027, 1, 10, 0, 0, 0),
    maximumDate: new Date(2027, 1, 20, 23, 59, 59),
  });
});

test.each(['00:05', '23:30'])('round-trips the time %s', (value) => {
  expect(formatPickerDate(toPickerDates({ mode: 'time', value }).value, 'time')).toBe(value);
});
