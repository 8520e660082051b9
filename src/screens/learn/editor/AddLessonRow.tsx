import { lessonKindSchema, type Course, type LessonKind } from '@garaa/domain/learning/course';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { getKindLabel, LESSON_KIND_ICONS } from '../appearance';

interface AddLessonRowProps {
  course: Course;
  chapterId: string;
}

export function AddLessonRow({ course, chapterId }: AddLessonRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openForm(kind: LessonKind): void {
    const params = { courseId: course.id, chapterId };
    if (kind === 'test') navigation.navigate('TestForm', params);
    else navigation.navigate('NewLesson', { ...params, kind });
  }

  return (
    <>
      <Button
        variant="text"
        icon="plus"
        label={t('learning.editor.lesson.add')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('learning.editor.lesson.kind')}
        actions={lessonKindSchema.options.map((kind) => ({
          label: getKindLabel(kind, course.category),
          icon: LESSON_KIND_ICONS[kind],
          onPress: () => openForm(kind),
        }))}
      />
    </>
  );
}
