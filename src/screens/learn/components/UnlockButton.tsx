import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAccessStatusQuery } from '../../../queries/learning/access';

export function UnlockButton({ courseId }: { courseId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPending = useAccessStatusQuery(courseId).data === 'pending';
  return (
    <Button
      flex
      variant={isPending ? 'tonal' : 'primary'}
      icon={isPending ? 'clock-outline' : 'lock-open-variant-outline'}
      label={t(isPending ? 'learning.unlock.pending' : 'learning.unlock.title')}
      onPress={() => navigation.navigate('UnlockCourse', { courseId })}
    />
  );
}
