import type { StudiedCourse } from '@garaa/domain/learning/studiedCourse';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChapterWithLessons } from '../../../api/learning/courses';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { ListGroup } from '../../../components/ListGroup';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { useIsEditor } from '../../../context/CurrentUserContext';
import { AddLessonRow } from '../editor/AddLessonRow';
import { OutlineMenu } from '../editor/OutlineMenu';
import { LessonRow } from './LessonRow';

interface ChapterSectionProps {
  course: StudiedCourse;
  chapter: ChapterWithLessons;
  index: number;
  chapterCount: number;
}

export function ChapterSection({
  course,
  chapter,
  index,
  chapterCount,
}: ChapterSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditor = useIsEditor();
  const { id: chapterId, courseId, lessons } = chapter;
  return (
    <Column gap={isEditor ? 'none' : 'md'} paddingY={isEditor ? 'none' : 'xxs'}>
      <Row>
        <AppText role="heading" variant="subheading" flex>
          {index + 1}. {chapter.title}
        </AppText>
        {!chapter.isPublished && <Tag tone="amber" label={t('learning.course.draft')} />}
        {isEditor && (
          <OutlineMenu
            itemType="chapter"
            item={chapter}
            index={index}
            siblingCount={chapterCount}
            onEdit={() => navigation.navigate('ChapterForm', { courseId, chapterId })}
          />
        )}
      </Row>
      <ListGroup>
        {lessons.map((lesson, lessonIndex) => (
          <LessonRow
            key={lesson.id}
            course={course}
            lesson={lesson}
            action={
              isEditor && (
                <OutlineMenu
                  itemType="lesson"
                  item={lesson}
                  index={lessonIndex}
                  siblingCount={lessons.length}
                  onEdit={() =>
                    lesson.kind === 'test'
                      ? navigation.navigate('TestForm', {
                          courseId,
                          chapterId,
                          lessonId: lesson.id,
                        })
                      : navigation.navigate('EditLesson', { lessonId: lesson.id })
                  }
                />
              )
            }
          />
        ))}
        {isEditor && <AddLessonRow course={course} chapterId={chapterId} />}
      </ListGroup>
    </Column>
  );
}
