import { foldQuery } from '../search/fold';
import { isVacancyOpen, type VacancySummary } from './vacancy';
import { compareNewest, type VacancyIndex } from './vacancyIndex';

const SIMILAR_VACANCY_COUNT = 5;

const MIN_TITLE_WORD_LENGTH = 3;
const SAME_TYPE_SCORE = 2;
const SAME_DISTRICT_SCORE = 0.5;

/** Shared title words, weighted by inverse document frequency: бариста outweighs ажилтан. */
function scoreTitles(index: VacancyIndex, title: string): Map<VacancySummary, number> {
  const scores = new Map<VacancySummary, number>();
  for (const key of foldQuery(title).filter(({ length }) => length >= MIN_TITLE_WORD_LENGTH)) {
    const vacancies = new Set(index.postings.get(key)?.vacancies);
    const weight = Math.log(1 + index.vacancies.length / vacancies.size);
    for (const vacancy of vacancies) scores.set(vacancy, (scores.get(vacancy) ?? 0) + weight);
  }
  return scores;
}

/** Open vacancies in the same city that share title words or the type, most similar first. */
export function findSimilarVacancies(
  index: VacancyIndex,
  target: VacancySummary,
  nowMs: number,
): VacancySummary[] {
  const titleScores = scoreTitles(index, target.title);
  const candidates = index.vacancies.filter(
    (vacancy) =>
      (vacancy.type === target.type || titleScores.has(vacancy)) &&
      vacancy.city === target.city &&
      vacancy.id !== target.id &&
      isVacancyOpen(vacancy, nowMs),
  );
  return candidates
    .map((vacancy) => ({
      vacancy,
      score:
        (titleScores.get(vacancy) ?? 0) +
        (vacancy.type === target.type ? SAME_TYPE_SCORE : 0) +
        (vacancy.district === target.district ? SAME_DISTRICT_SCORE : 0),
    }))
    .sort((left, right) => right.score - left.score || compareNewest(left.vacancy, right.vacancy))
    .slice(0, SIMILAR_VACANCY_COUNT)
    .map(({ vacancy }) => vacancy);
}
