import { createLineSchema, createTextSchema } from './fields';

it('refuses text of only whitespace and zero-width spaces', () => {
  expect(createTextSchema(1, 10).safeParse(' \n\u200B\u00A0').success).toBe(false);
});

it('accepts text of only emoji', () => {
  expect(createTextSchema(1, 10).parse('🎉')).toBe('🎉');
});

it('composes a decomposed й and unifies line breaks', () => {
  expect(createTextSchema(1, 10).parse('и\u0306\r\nб')).toBe('й\nб');
});

it('collapses the whitespace of a single line', () => {
  expect(createLineSchema(1, 10).parse(' Бат \n Болд ')).toBe('Бат Болд');
});
