import { findErrorPage } from './findErrorPage';

const OPTION_FIELD = 'test.sections.1.groups.0.questions.12.options.2';

it('opens the question that has the first invalid field', () => {
  expect(findErrorPage([OPTION_FIELD, 'test.sections.2.minutes'], [0])).toEqual([1, 0, 12]);
});

it('opens the first page for an invalid title', () => {
  expect(findErrorPage(['title'], [1, 0, 12])).toEqual([]);
});

it('stays on a page that has an invalid field of its own', () => {
  expect(findErrorPage(['title', OPTION_FIELD], [1, 0, 12])).toEqual([1, 0, 12]);
});

it('stays on the page when every field is valid', () => {
  expect(findErrorPage([], [2])).toEqual([2]);
});
