import { countItems, sumMinutes } from '@garaa/domain/exams/items';
import type { Paper } from '@garaa/domain/exams/paper';
import type { Lesson } from '@garaa/domain/learning/course';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientHeader } from '../../../components/GradientHeader';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { useIsEditor } from '../../../context/CurrentUserContext';
import { getExamTitle } from '../../../i18n/examText';
import { joinFacts } from '../../../i18n/joinFacts';

export function TestIntroHeader({
  lesson,
  paper,
}: {
  lesson?: Lesson;
  paper?: Paper;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditor = useIsEditor();
  const editButton = isEditor && lesson && (
    <IconButton
      icon="pencil-outline"
      variant="onGradient"
      accessibilityLabel={t('exams.intro.edit')}
      onPress={() =>
        navigation.navigate('TestForm', {
          courseId: lesson.courseId,
          chapterId: lesson.chapterId,
          lessonId: lesson.id,
        })
      }
    />
  );
  return (
    <GradientHeader
      title={lesson?.title ?? t('exams.intro.title')}
      subtitle={paper && joinFacts(getExamTitle(paper.exam), t(`exams.formats.${paper.format}`))}
      actions={editButton}
    >
      {paper && (
        <Row wrap>
          <Tag
            tone="onGradient"
            icon="help-circle-outline"
            label={t('exams.questions', { count: countItems(paper.sections) })}
          />
          <Tag
            tone="onGradient"
            icon="timer-outline"
            label={t('exams.minutes', { count: sumMinutes(paper.sections) })}
          />
        </Row>
      )}
    </GradientHeader>
  );
}
