import type { Skill } from '@garaa/domain/exams/practiceTest';
import type { IconName } from '../../../components/Icon';
import type { Tone } from '../../../theme/colors';

export const SKILL_STYLES: Record<Skill, { icon: IconName; tone: Tone }> = {
  listening: { icon: 'headphones', tone: 'blue' },
  reading: { icon: 'book-open-page-variant-outline', tone: 'green' },
  writing: { icon: 'pencil-outline', tone: 'amber' },
  speaking: { icon: 'microphone-outline', tone: 'violet' },
  readingWriting: { icon: 'book-open-page-variant-outline', tone: 'green' },
  math: { icon: 'function-variant', tone: 'amber' },
};
