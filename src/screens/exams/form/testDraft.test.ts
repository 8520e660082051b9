import { buildPracticeTest, buildSection, QUESTIONS } from '../../../../test/helpers/examBuilders';
import { validateValues } from '../../../components/form/validation';
import { createTestDraft, testDraftSchema } from './testDraft';

const DETAILS = {
  title: 'Сорил',
  test: buildPracticeTest([buildSection(Object.values(QUESTIONS))]),
};
const QUESTION_PATH = 'test.sections.0.groups.0.questions';

function buildDraft(questionIndex = 0, changes = {}) {
  const draft = createTestDraft(DETAILS);
  Object.assign(draft.test.sections[0].groups[0].questions[questionIndex], changes);
  return draft;
}

it('saves an untouched test of every question type unchanged', () => {
  expect(testDraftSchema.parse(buildDraft())).toStrictEqual(DETAILS);
});

it('parses a typed number', () => {
  const { test } = testDraftSchema.parse(buildDraft(2, { wordLimit: ' 3 ' }));
  expect(test.sections[0].groups[0].questions[2]).toMatchObject({ wordLimit: 3 });
});

it('leaves out an optional field that was cleared', () => {
  const { test } = testDraftSchema.parse(buildDraft(6, { minWordCount: '' }));
  expect(test.sections[0].groups[0].questions[6]).not.toHaveProperty('minWordCount');
});

it.each([
  [0, { prompt: ' ' }, 'prompt', 'Энэ талбарыг бөглөнө үү.'],
  [
    0,
    { options: ['a', 'b', ' a '], answer: 'b' },
    'options.2',
    'Энэ нь дээрх мөртэй давхардаж байна.',
  ],
  [2, { wordLimit: '1' }, 'acceptedAnswers', 'Зөв хариулт үгийн хязгаараас хэтэрсэн байна.'],
  [
    3,
    { acceptedAnswers: ['3,5'] },
    'acceptedAnswers.0',
    '12, 7/2, -3.5 гэх мэтээр 5 хүртэл тэмдэгтээр бичнэ үү.',
  ],
  [4, { answer: 'үг' }, 'answer', 'Зөвхөн латин үсэг бичнэ үү.'],
  [
    5,
    { acceptedAnswers: ['Who is it'] },
    'acceptedAnswers',
    'Зөв хариултыг зөвхөн өгсөн үгсээр бүтээнэ үү.',
  ],
])('reports question %i with %j at its field %s', (index, changes, field, message) => {
  expect(validateValues(testDraftSchema, buildDraft(index, changes))).toEqual({
    [`${QUESTION_PATH}.${index}.${field}`]: message,
  });
});
