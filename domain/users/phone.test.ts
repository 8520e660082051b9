import { formatPhone, phoneInputSchema } from './phone';

it.each([
  '99112233',
  '9911 2233',
  '9911-2233',
  '+976 9911 2233',
  '97699112233',
  '(+976) 99-11-22-33',
  '\u202A+976 9911 2233\u202C',
])('parses %j', (text) => {
  expect(phoneInputSchema.parse(text)).toBe('+97699112233');
});

it('keeps an eight-digit number that starts with 976', () => {
  expect(phoneInputSchema.parse('97612345')).toBe('+97697612345');
});

it('parses a blank field as null', () => {
  expect(phoneInputSchema.parse('  ')).toBeNull();
});

it.each(['9911223', '991122334', '+82 10 1234 5678', 'утас'])('refuses %j', (text) => {
  expect(phoneInputSchema.safeParse(text).error.issues[0].message).toBe('phone_invalid');
});

it('formats a stored number in groups', () => {
  expect(formatPhone('+97699112233')).toBe('+976 9911 2233');
});
