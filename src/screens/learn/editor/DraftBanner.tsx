import type { Course } from '@garaa/domain/learning/course';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { showToast } from '../../../components/toast';
import { usePublishItemMutation } from '../../../queries/learning/editing';

/** Marks an unpublished course, and offers to publish it once it has a published lesson. */
export function DraftBanner({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const publish = usePublishItemMutation();
  const canPublish = course.lessonIds.length > 0 && !publish.isPending;

  function publishCourse(): void {
    publish.mutate(
      { itemType: 'course', itemId: course.id, courseId: course.id, isPublished: true },
      () => showToast(t('learning.editor.published')),
    );
  }

  return (
    <Banner
      tone="amber"
      icon="eye-off-outline"
      message={t('learning.editor.draftCourse')}
      action={
        canPublish ? { label: t('learning.editor.publish'), onPress: publishCourse } : undefined
      }
    />
  );
}
