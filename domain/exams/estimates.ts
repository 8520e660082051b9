import { z } from 'zod';

import type { Exam, Skill } from './practiceTest';

/** A score on the exam's own scale. `min` equals `max` only where a conversion table gives it. */
export const estimateSchema = z.object({ min: z.number(), max: z.number() });
export type Estimate = z.infer<typeof estimateSchema>;

export const tallySchema = z.object({ correctCount: z.number(), questionCount: z.number() });
export type Tally = z.infer<typeof tallySchema>;

export const SCALES: Record<Exam, { min: number; max: number; step: number }> = {
  ielts: { min: 0, max: 9, step: 0.5 },
  toefl: { min: 1, max: 6, step: 0.5 },
  sat: { min: 200, max: 800, step: 10 },
};

const IELTS_QUESTION_COUNT = 40;
/** The minimum correct answers of 40 for bands 9, 8.5 and so on down to 2.5. */
const IELTS_THRESHOLDS = {
  listening: [39, 37, 35, 32, 30, 26, 23, 18, 16, 13, 10, 8, 6, 4],
  reading: [39, 37, 35, 33, 30, 27, 23, 19, 15, 13, 10, 8, 6, 4],
};
const BELOW_IELTS_TABLE: Estimate = { min: 0, max: 2 };

const MIN_SHARE_MARGIN = 0.04;
/** With fewer questions, the range would cover half of the scale or more. */
const MIN_QUESTION_COUNT = 5;

function lookUpIeltsBand(skill: 'listening' | 'reading', correctCount: number): Estimate {
  const index = IELTS_THRESHOLDS[skill].findIndex((threshold) => correctCount >= threshold);
  if (index === -1) return BELOW_IELTS_TABLE;
  const band = SCALES.ielts.max - index * SCALES.ielts.step;
  return { min: band, max: band };
}

/** The share of correct answers, widened by one question: a shorter test is less certain. */
function getShareRange({ correctCount, questionCount }: Tally): Estimate {
  const share = correctCount / questionCount;
  const margin = Math.max(1 / questionCount, MIN_SHARE_MARGIN);
  return { min: Math.max(share - margin, 0), max: Math.min(share + margin, 1) };
}

function estimateIeltsBand(skill: 'listening' | 'reading', tally: Tally): Estimate {
  if (tally.questionCount === IELTS_QUESTION_COUNT) {
    return lookUpIeltsBand(skill, tally.correctCount);
  }
  const { min, max } = getShareRange(tally);
  return {
    min: lookUpIeltsBand(skill, Math.round(min * IELTS_QUESTION_COUNT)).min,
    max: lookUpIeltsBand(skill, Math.round(max * IELTS_QUESTION_COUNT)).max,
  };
}

/** TOEFL and SAT publish no conversion table for a linear test, so the share maps linearly. */
function estimateLinearly(exam: Exam, tally: Tally): Estimate {
  const { min, max, step } = SCALES[exam];
  const stepCount = (max - min) / step;
  const shares = getShareRange(tally);
  return {
    min: min + Math.floor(shares.min * stepCount) * step,
    max: min + Math.ceil(shares.max * stepCount) * step,
  };
}

/** Null for too few questions, and for writing and speaking, whose tasks are not machine-scored. */
export function estimateScore(exam: Exam, skill: Skill, tally: Tally): Estimate | null {
  if (skill === 'writing' || skill === 'speaking') return null;
  if (tally.questionCount < MIN_QUESTION_COUNT) return null;
  if (exam === 'ielts' && (skill === 'listening' || skill === 'reading')) {
    return estimateIeltsBand(skill, tally);
  }
  return estimateLinearly(exam, tally);
}

export function formatEstimate(exam: Exam, { min, max }: Estimate): string {
  const digitCount = Number.isInteger(SCALES[exam].step) ? 0 : 1;
  return [...new Set([min, max])].map((score) => score.toFixed(digitCount)).join('–');
}
