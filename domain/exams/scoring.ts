import { gradeAnswer, type Answers } from './answers';
import type { SkillResult, TestAttempt, TestResult } from './attempt';
import { estimateScore, SCALES, type Estimate, type Tally } from './estimates';
import { listItems, listSkills, selectSections } from './items';
import type { PracticeTest, Skill } from './practiceTest';

function tallyGrades(grades: readonly { isCorrect: boolean | null }[]): Tally {
  return {
    correctCount: grades.filter(({ isCorrect }) => isCorrect === true).length,
    questionCount: grades.filter(({ isCorrect }) => isCorrect !== null).length,
  };
}

/** Scores the sections of `skill`, or all for null. `previousResults` are newest first. */
export function scoreTest(
  test: PracticeTest,
  { skill, answers }: { skill: Skill | null; answers: Answers },
  previousResults: readonly TestResult[] = [],
): TestResult {
  const sections = selectSections(test.sections, skill).map((section) => ({
    skill: section.skill,
    grades: listItems(section.groups, section.index).map(({ id, question }) => ({
      type: question.type,
      isCorrect: gradeAnswer(question, answers[id]),
    })),
  }));

  function scoreSkill(sectionSkill: Skill): SkillResult {
    const skillSections = selectSections(sections, sectionSkill);
    const skillGrades = skillSections.flatMap(({ grades }) => grades);
    const tally = tallyGrades(skillGrades);
    const previous = previousResults
      .flatMap(({ skills }) => skills)
      .find((result) => result.skill === sectionSkill && result.questionCount > 0);
    return {
      ...tally,
      skill: sectionSkill,
      estimate: estimateScore(test.exam, sectionSkill, tally),
      selfAssessedCount: skillGrades.length - tally.questionCount,
      sections: skillSections.map(({ grades }) => tallyGrades(grades)),
      previous: previous
        ? {
            correctCount: previous.correctCount,
            questionCount: previous.questionCount,
            estimate: previous.estimate,
          }
        : null,
    };
  }

  const scoredGrades = sections
    .flatMap(({ grades }) => grades)
    .filter(({ isCorrect }) => isCorrect !== null);
  return {
    ...tallyGrades(scoredGrades),
    skills: listSkills(sections).map(scoreSkill),
    types: [...new Set(scoredGrades.map(({ type }) => type))].map((type) => ({
      ...tallyGrades(scoredGrades.filter((grade) => grade.type === type)),
      type,
    })),
  };
}

export function getScorePercent({ correctCount, questionCount }: Tally): number | null {
  return questionCount === 0 ? null : Math.round((100 * correctCount) / questionCount);
}

/**
 * One score for the attempt: its only skill's, or the SAT total. IELTS and TOEFL have no overall
 * score here, because theirs includes writing and speaking.
 */
export function getOverallEstimate({
  exam,
  result: { skills },
}: Pick<TestAttempt, 'exam' | 'result'>): (Estimate & { scaleMax: number }) | null {
  if (skills.length > 1 && exam !== 'sat') return null;
  const total = { min: 0, max: 0, scaleMax: SCALES[exam].max * skills.length };
  for (const { estimate } of skills) {
    if (!estimate) return null;
    total.min += estimate.min;
    total.max += estimate.max;
  }
  return total;
}

export interface ScoreChange {
  unit: 'band' | 'answer';
  amount: number;
}

function getExactBand(estimate: Estimate | null): number | null {
  return estimate && estimate.min === estimate.max ? estimate.min : null;
}

/** The change since the previous attempt: in bands if both are exact, else in correct answers. */
export function getScoreChange({ previous, ...current }: SkillResult): ScoreChange | null {
  if (!previous || current.questionCount === 0) return null;
  const [band, previousBand] = [getExactBand(current.estimate), getExactBand(previous.estimate)];
  if (band !== null && previousBand !== null) return { unit: 'band', amount: band - previousBand };
  // An edit may have changed the number of questions.
  const previousCount = (previous.correctCount * current.questionCount) / previous.questionCount;
  return { unit: 'answer', amount: current.correctCount - Math.round(previousCount) };
}
