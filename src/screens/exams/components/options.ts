import type { Item } from '@garaa/domain/exams/items';
import type { PaperGroup } from '@garaa/domain/exams/paper';
import { TRUE_FALSE_NOT_GIVEN_ANSWERS } from '@garaa/domain/exams/question';
import type { SelectOption } from '../../../components/SegmentedControl';
import { i18n } from '../../../i18n';

export function listVerdictOptions(): SelectOption<string>[] {
  return TRUE_FALSE_NOT_GIVEN_ANSWERS.map((value) => ({
    value,
    label: i18n.t(`exams.verdicts.${value}`),
  }));
}

/** The options of a choice, matching or True / False / Not Given question. */
export function listOptions({ group, question }: Item<PaperGroup>): SelectOption<string>[] {
  if (question.type === 'trueFalseNotGiven') return listVerdictOptions();
  const texts = question.type === 'choice' ? question.options : (group.matchingOptions ?? []);
  return texts.map((text) => ({ value: text, label: text }));
}
