import { cvSectionSchema, listSectionEntries } from '@garaa/domain/profile/cv';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useCurrentUser } from '../../context/CurrentUserContext';
import type { RouteProps } from '../../navigation/types';
import { useCvEntriesQuery } from '../../queries/profile/cv';
import { CvEntryForm } from './components/CvEntryForm';

export function CvEntryFormScreen({ route }: RouteProps<'CvEntryForm'>): ReactElement {
  const { t } = useTranslation();
  const { entryId } = route.params;
  const section = cvSectionSchema.safeParse(route.params.section).data;
  const query = useCvEntriesQuery(useCurrentUser().id);
  // Kept from the first load, so that the form stays on screen while it closes after a deletion.
  const [initialEntries, setInitialEntries] = useState(query.data);
  if (!initialEntries && query.data) setInitialEntries(query.data);

  if (section && initialEntries) {
    const entry = listSectionEntries(initialEntries, section).find(({ id }) => id === entryId);
    if (entry || !entryId) return <CvEntryForm section={section} entry={entry} />;
  }
  return (
    <Screen title={t('profile.cv.title')}>
      <QueryContent query={query}>{() => <ErrorState code="not_found" />}</QueryContent>
    </Screen>
  );
}
