import { formatDate } from '@garaa/domain/common/dates';
import { countViewingCompanies } from '@garaa/domain/profile/cvView';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useCvViewsQuery } from '../../../queries/profile/cvViews';

export function CvViewsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: views, hasNextPage } = useCvViewsQuery();

  function getSummary(): string | undefined {
    if (!views) return undefined;
    const [latestView] = views;
    if (!latestView) return t('profile.cv.views.none');
    const date = formatDate(latestView.viewedAt);
    // The companies cannot be counted while some views are not loaded.
    if (hasNextPage) return t('profile.cv.views.latest', { date });
    return t('profile.cv.views.summary', { count: countViewingCompanies(views), date });
  }

  return (
    <ListRow
      icon="eye-outline"
      title={t('profile.cv.views.title')}
      subtitle={getSummary()}
      onPress={() => navigation.navigate('CvViews')}
    />
  );
}
