import type { Course, CourseCategory, Lesson, LessonKind } from '@garaa/domain/learning/course';
import type { IconName } from '../../components/Icon';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme/colors';
import type { GradientName } from '../../theme/gradients';
import { selectGradient, selectTone } from '../../theme/seededColors';

interface CourseAppearance {
  tone: Tone;
  gradient: GradientName;
  icon?: IconName;
  /** A letter of the language, shown in place of an icon. */
  text?: string;
}

const APPEARANCES_BY_SUBJECT = new Map<string, CourseAppearance>([
  ['english', { tone: 'blue', gradient: 'brand', text: 'Aa' }],
  ['korean', { tone: 'red', gradient: 'crimson', text: '한' }],
  ['japanese', { tone: 'violet', gradient: 'magenta', text: 'あ' }],
  ['ielts', { tone: 'green', gradient: 'green', icon: 'earth' }],
  ['toefl', { tone: 'blue', gradient: 'teal', icon: 'headphones' }],
  ['sat', { tone: 'amber', gradient: 'orange', icon: 'function-variant' }],
  ['ai', { tone: 'violet', gradient: 'indigo', icon: 'creation-outline' }],
]);

const CATEGORY_ICONS: Record<CourseCategory, IconName> = {
  language: 'translate',
  exam: 'school-outline',
  ai: 'creation-outline',
};

export const LESSON_KIND_ICONS: Record<LessonKind, IconName> = {
  grammar: 'text-box-outline',
  vocabulary: 'cards-outline',
  reading: 'book-open-page-variant-outline',
  listening: 'headphones',
  test: 'timer-outline',
};

export function getCourseAppearance({ subject, category }: Course): CourseAppearance {
  return (
    APPEARANCES_BY_SUBJECT.get(subject) ?? {
      tone: selectTone(subject),
      gradient: selectGradient(subject),
      icon: CATEGORY_ICONS[category],
    }
  );
}

/** The name that fits a tile: the subject's for a course from content/, and otherwise the title. */
export function getCourseShortName({ id, title }: Course): string {
  const shortNames = i18n.t('learning.shortNames', { returnObjects: true });
  return new Map<string, string>(Object.entries(shortNames)).get(id) ?? title;
}

export function formatCourseSize({ chapterCount, lessonIds }: Course): string {
  return i18n.t('learning.course.size', { chapterCount, lessonCount: lessonIds.length });
}

export function getKindLabel(kind: LessonKind, category: CourseCategory): string {
  const isArticle = kind === 'grammar' && category !== 'language';
  return i18n.t(`learning.kinds.${isArticle ? 'article' : kind}`);
}

export function formatLessonSummary(lesson: Lesson, category: CourseCategory): string {
  const { kind, itemCount: count, durationMinutes: minutes } = lesson;
  return `${getKindLabel(kind, category)} · ${i18n.t(`learning.sizes.${kind}`, { count, minutes })}`;
}
