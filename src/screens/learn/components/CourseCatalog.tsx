import { courseCategorySchema } from '@garaa/domain/learning/course';
import { findCourseToContinue, type StudiedCourse } from '@garaa/domain/learning/studiedCourse';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Column';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { QueryContent } from '../../../components/QueryContent';
import { Row } from '../../../components/Row';
import { ScrollContent } from '../../../components/ScrollContent';
import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGroup } from '../../../components/SkeletonGroup';
import { useIsEditor } from '../../../context/CurrentUserContext';
import { useDueCardsQuery } from '../../../queries/learning/review';
import { useStudiedCoursesQuery } from '../../../queries/learning/studiedCourses';
import { radii } from '../../../theme/metrics';
import { CategorySection } from './CategorySection';
import { ContinueCard } from './ContinueCard';
import { UnfinishedTests } from './UnfinishedTests';

export function CourseCatalog(): ReactElement {
  const query = useStudiedCoursesQuery();
  const dueCardsQuery = useDueCardsQuery();
  const isEditor = useIsEditor();
  return (
    <QueryContent query={query} skeleton={<CatalogSkeleton />}>
      {(courses) => (
        <ScrollContent onRefresh={() => Promise.all([query.refetch(), dueCardsQuery.refetch()])}>
          {isEditor && <EditorTools />}
          <CatalogSections courses={courses} dueCount={dueCardsQuery.data?.length} />
        </ScrollContent>
      )}
    </QueryContent>
  );
}

interface CatalogSectionsProps {
  courses: StudiedCourse[];
  dueCount: number | undefined;
}

function CatalogSections({ courses, dueCount }: CatalogSectionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (courses.length === 0) {
    return (
      <EmptyState
        icon="school-outline"
        title={t('learning.home.emptyTitle')}
        message={t('learning.home.emptyMessage')}
      />
    );
  }
  const current = findCourseToContinue(courses);
  const dueLabel = dueCount
    ? t('learning.review.dueCount', { count: dueCount })
    : t('learning.review.nothingDue');
  return (
    <>
      <UnfinishedTests />
      {current?.nextLessonId && <ContinueCard course={current} lessonId={current.nextLessonId} />}
      <ListGroup>
        <ListRow
          icon="cards-outline"
          tone="amber"
          title={t('learning.review.title')}
          subtitle={dueCount === undefined ? undefined : dueLabel}
          onPress={() => navigation.navigate('VocabularyReview')}
        />
      </ListGroup>
      {courseCategorySchema.options.map((category) => (
        <CategorySection
          key={category}
          category={category}
          courses={courses.filter((course) => course.category === category)}
        />
      ))}
    </>
  );
}

function EditorTools(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="account-key-outline"
        tone="green"
        title={t('learning.editor.requests.title')}
        subtitle={t('learning.editor.requests.subtitle')}
        onPress={() => navigation.navigate('AccessRequests')}
      />
      <ListRow
        icon="plus"
        title={t('learning.editor.course.add')}
        onPress={() => navigation.navigate('CourseForm')}
      />
    </ListGroup>
  );
}

function CatalogSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={116} radius={radii.bar} />
      <Skeleton height={64} radius={radii.card} />
      {[0, 1].map((rowIndex) => (
        <Column key={rowIndex} gap="md" paddingY="xs">
          <Skeleton width="40%" height={16} />
          <Row>
            {[0, 1, 2].map((tileIndex) => (
              <Column key={tileIndex} flex>
                <Skeleton height={128} radius={radii.card} />
              </Column>
            ))}
          </Row>
        </Column>
      ))}
    </SkeletonGroup>
  );
}
