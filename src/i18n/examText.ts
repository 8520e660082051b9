import { SECOND_MS } from '@garaa/domain/common/dates';
import { countItems, selectSections, sumMinutes } from '@garaa/domain/exams/items';
import type { PaperSection } from '@garaa/domain/exams/paper';
import type { Exam, Skill } from '@garaa/domain/exams/practiceTest';
import { i18n } from './index';
import { joinFacts } from './joinFacts';

/** `SAT · Математик`, or the exam alone. */
export function getExamTitle(exam: Exam, skill?: Skill | null): string {
  return joinFacts(i18n.t(`exams.names.${exam}`), skill && i18n.t(`exams.skills.${skill}`));
}

/** `2-р модуль`, or null if the section is the only one of its skill. */
export function getModuleLabel(
  sections: readonly { skill: Skill }[],
  sectionIndex: number,
): string | null {
  const modules = selectSections(sections, sections[sectionIndex]?.skill ?? null);
  const number = modules.findIndex(({ index }) => index === sectionIndex) + 1;
  return modules.length > 1 ? i18n.t('exams.module', { number }) : null;
}

/** `27 асуулт · 32 минут`. */
export function describeSections(sections: readonly PaperSection[]): string {
  return joinFacts(
    i18n.t('exams.questions', { count: countItems(sections) }),
    i18n.t('exams.minutes', { count: sumMinutes(sections) }),
  );
}

/** `21:47`. A started second counts, so zero shows only when the time is up. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(Math.max(remainingMs, 0) / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
