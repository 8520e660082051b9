import {
  MAX_REQUEST_NOTE_LENGTH,
  requestCourseAccessContract,
} from '@garaa/domain/learning/access';
import type { StudiedCourse } from '@garaa/domain/learning/studiedCourse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useZodForm } from '../../components/form/useZodForm';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { RouteProps } from '../../navigation/types';
import { useAccessStatusQuery, useRequestAccessMutation } from '../../queries/learning/access';
import { combineQueries } from '../../queries/learning/combineQueries';
import { useStudiedCourseQuery } from '../../queries/learning/studiedCourses';
import { CourseCover } from './components/CourseCover';

export function UnlockCourseScreen({
  route,
  navigation,
}: RouteProps<'UnlockCourse'>): ReactElement {
  const { t } = useTranslation();
  const courseQuery = useStudiedCourseQuery(route.params.courseId);
  const statusQuery = useAccessStatusQuery(route.params.courseId);
  const course = courseQuery.data;
  const status = statusQuery.data;
  if (!course || status === undefined) {
    const query = combineQueries([courseQuery, statusQuery], undefined);
    return <PendingScreen title={t('learning.unlock.title')} query={query} />;
  }
  if (!course.isUnlocked && status !== 'pending' && status !== 'granted') {
    return <RequestForm course={course} previousStatus={status} />;
  }

  const stage = status === 'pending' ? 'pending' : 'granted';
  return (
    <Screen
      title={t('learning.unlock.title')}
      footer={
        <Button
          flex
          label={t('learning.unlock.backToLessons')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <ScrollContent>
        <CourseCover course={course} />
        <EmptyState
          icon={stage === 'pending' ? 'clock-check-outline' : 'lock-open-check-outline'}
          tone={stage === 'pending' ? 'amber' : 'green'}
          title={t(`learning.unlock.${stage}Title`)}
          message={t(`learning.unlock.${stage}Message`)}
        />
      </ScrollContent>
    </Screen>
  );
}

interface RequestFormProps {
  course: StudiedCourse;
  previousStatus: 'declined' | 'revoked' | null;
}

function RequestForm({ course, previousStatus }: RequestFormProps): ReactElement {
  const { t } = useTranslation();
  const requestAccess = useRequestAccessMutation();
  const form = useZodForm({
    schema: requestCourseAccessContract.input,
    initialValues: { courseId: course.id, note: '' },
    onSubmit: requestAccess.mutateAsync,
  });
  const count = course.lessonIds.length - course.freeLessonIds.length;
  return (
    <FormScreen
      form={form}
      title={t('learning.unlock.title')}
      submitLabel={t('learning.unlock.submit')}
      submitIcon="send-outline"
    >
      <CourseCover course={course} />
      {previousStatus && <Banner tone="amber" message={t(`learning.unlock.${previousStatus}`)} />}
      <ListGroup>
        <ListRow
          icon="lock-open-variant-outline"
          tone="green"
          title={t('learning.unlock.benefitLessons', { count })}
        />
        <ListRow icon="wifi-off" tone="violet" title={t('learning.unlock.benefitOffline')} />
        <ListRow icon="bell-outline" tone="amber" title={t('learning.unlock.benefitNotice')} />
      </ListGroup>
      <FormTextField
        name="note"
        label={t('learning.unlock.note')}
        placeholder={t('learning.unlock.notePlaceholder')}
        maxLength={MAX_REQUEST_NOTE_LENGTH}
        multiline
        isOptional
      />
    </FormScreen>
  );
}
