import { createLineSchema } from '@garaa/domain/common/fields';
import { z } from 'zod';
import { validateValues } from './validation';

test.each([
  ['whitespace', createLineSchema(2, 5), '   ', 'Энэ талбарыг бөглөнө үү.'],
  ['a missing choice', z.enum(['a']), null, 'Энэ талбарыг бөглөнө үү.'],
  ['short text', createLineSchema(2, 5), 'а', 'Хамгийн багадаа 2 тэмдэгт бичнэ үү.'],
  ['long text', createLineSchema(2, 5), 'абвгде', 'Хамгийн ихдээ 5 тэмдэгт бичнэ үү.'],
  ['a number with a unit', z.int(), Number('5 мин'), 'Зөвхөн бүхэл тоо бичнэ үү.'],
  ['a fraction', z.int(), 2.5, 'Зөвхөн бүхэл тоо бичнэ үү.'],
  ['too many items', z.array(z.number()).max(1), [1, 2], 'Хамгийн ихдээ 1 байж болно.'],
  [
    'an error code',
    z.string().refine(() => false, 'code_malformed'),
    '1',
    'Код 6 оронтой тоо байна.',
  ],
])('describes %s', (_, schema, value, expectedMessage) => {
  expect(validateValues(z.object({ field: schema }), { field: value })).toEqual({
    field: expectedMessage,
  });
});

test('keys an array item error by its dotted path', () => {
  const schema = z.object({ words: z.array(z.object({ text: z.string().min(1) })) });
  expect(validateValues(schema, { words: [{ text: 'a' }, { text: '' }] })).toEqual({
    'words.1.text': 'Энэ талбарыг бөглөнө үү.',
  });
});
