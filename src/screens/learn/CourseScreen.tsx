import type { StudiedCourse } from '@garaa/domain/learning/studiedCourse';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Deferred } from '../../components/Deferred';
import { EmptyState } from '../../components/EmptyState';
import { PendingScreen } from '../../components/PendingScreen';
import { QueryContent } from '../../components/QueryContent';
import { RowSkeleton } from '../../components/RowSkeleton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useIsEditor } from '../../context/CurrentUserContext';
import type { RouteProps } from '../../navigation/types';
import { useChaptersQuery } from '../../queries/learning/courses';
import { useStudiedCourseQuery } from '../../queries/learning/studiedCourses';
import { ChapterSection } from './components/ChapterSection';
import { CourseHeader } from './components/CourseHeader';
import { UnlockButton } from './components/UnlockButton';
import { DraftBanner } from './editor/DraftBanner';

/** Enough to fill the screen. */
const INITIAL_CHAPTER_COUNT = 2;

export function CourseScreen({ route }: RouteProps<'Course'>): ReactElement {
  const { t } = useTranslation();
  const query = useStudiedCourseQuery(route.params.courseId);
  if (!query.data) return <PendingScreen title={t('learning.title')} query={query} />;
  return <CourseOverview course={query.data} />;
}

function CourseOverview({ course }: { course: StudiedCourse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditor = useIsEditor();
  const chaptersQuery = useChaptersQuery(course.id);
  const { id: courseId, nextLessonId, progress } = course;
  // One who has started comes for the lessons, so the description then follows them.
  const isNewToUser = !isEditor && progress.completedCount === 0;
  const description = (
    <Card title={t('learning.course.about')} gap="xs">
      <AppText variant="small" color="secondary">
        {course.description}
      </AppText>
    </Card>
  );

  function renderFooter(): ReactElement | null {
    if (isEditor) {
      return (
        <Button
          flex
          icon="plus"
          label={t('learning.editor.chapter.add')}
          onPress={() => navigation.navigate('ChapterForm', { courseId })}
        />
      );
    }
    if (!course.isUnlocked) return <UnlockButton courseId={courseId} />;
    if (nextLessonId === null) return null;
    return (
      <Button
        flex
        icon="play"
        label={t(course.studiedAt === null ? 'learning.course.start' : 'common.continue')}
        onPress={() => navigation.navigate('Lesson', { lessonId: nextLessonId })}
      />
    );
  }

  return (
    <Screen header={<CourseHeader course={course} />} footer={renderFooter()}>
      <QueryContent query={chaptersQuery} skeleton={<RowSkeleton />}>
        {(chapters) => (
          <ScrollContent onRefresh={chaptersQuery.refetch}>
            {!course.isPublished && <DraftBanner course={course} />}
            {isEditor && chapters.length > 0 && <Banner message={t('learning.editor.freeRule')} />}
            {progress.fraction === 1 && (
              <Banner tone="green" icon="trophy-outline" message={t('learning.course.finished')} />
            )}
            {isNewToUser && description}
            {chapters.map((chapter, index) => {
              const section = (
                <ChapterSection
                  key={chapter.id}
                  course={course}
                  chapter={chapter}
                  index={index}
                  chapterCount={chapters.length}
                />
              );
              return index < INITIAL_CHAPTER_COUNT ? (
                section
              ) : (
                <Deferred key={chapter.id}>{section}</Deferred>
              );
            })}
            {!isNewToUser && <Deferred>{description}</Deferred>}
            {chapters.length === 0 && (
              <EmptyState
                icon="book-open-page-variant-outline"
                title={t(`learning.${isEditor ? 'editor.course' : 'course'}.emptyTitle`)}
                message={t(`learning.${isEditor ? 'editor.course' : 'course'}.emptyMessage`)}
              />
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
