import type { CourseCategory } from '@garaa/domain/learning/course';
import type { StudiedCourse } from '@garaa/domain/learning/studiedCourse';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { toPercent } from '../../../components/progress';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { i18n } from '../../../i18n';
import { formatCourseSize, getCourseAppearance, getCourseShortName } from '../appearance';

const TILE_COUNT = 3;
// Under this width, at the user's font scale, a tile would break its name inside a word.
const MIN_TILES_WIDTH = 350;

interface CategorySectionProps {
  category: CourseCategory;
  courses: StudiedCourse[];
}

function formatStatus({ isPublished, progress }: StudiedCourse): string {
  if (!isPublished) return i18n.t('learning.course.draft');
  if (progress.completedCount === 0) return i18n.t('learning.home.notStarted');
  return `${toPercent(progress.fraction)}%`;
}

/** The first three courses are tiles when they fill a row; the others are list rows. */
export function CategorySection({ category, courses }: CategorySectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  if (courses.length === 0) return null;
  const hasTiles = courses.length >= TILE_COUNT && width / fontScale >= MIN_TILES_WIDTH;
  const rowCourses = hasTiles ? courses.slice(TILE_COUNT) : courses;

  function openCourse({ id }: StudiedCourse): void {
    navigation.navigate('Course', { courseId: id });
  }

  return (
    <Section title={t(`learning.categories.${category}`)}>
      {hasTiles && (
        <Row align="stretch">
          {courses.slice(0, TILE_COUNT).map((course) => (
            <Card
              key={course.id}
              isPadded={false}
              accessibilityLabel={`${course.title}, ${formatStatus(course)}`}
              onPress={() => openCourse(course)}
              style={{ flex: 1 }}
            >
              <Column padding="md" gap="sm">
                <IconTile {...getCourseAppearance(course)} size={44} />
                <AppText variant="label" numberOfLines={2}>
                  {getCourseShortName(course)}
                </AppText>
                <Column gap="xs">
                  <ProgressBar
                    progress={course.progress.fraction}
                    accessibilityLabel={t('learning.course.progressLabel')}
                  />
                  <AppText variant="caption" color="secondary">
                    {formatStatus(course)}
                  </AppText>
                </Column>
              </Column>
            </Card>
          ))}
        </Row>
      )}
      {rowCourses.length > 0 && (
        <ListGroup>
          {rowCourses.map((course) => (
            <ListRow
              key={course.id}
              leading={<IconTile {...getCourseAppearance(course)} />}
              title={course.title}
              subtitle={
                course.isPublished && course.progress.completedCount === 0
                  ? formatCourseSize(course)
                  : `${formatCourseSize(course)} · ${formatStatus(course)}`
              }
              onPress={() => openCourse(course)}
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
