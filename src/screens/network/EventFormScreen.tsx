import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorOnly } from '../../components/EditorOnly';
import { FormLoader } from '../../components/form/FormLoader';
import type { RouteProps } from '../../navigation/types';
import { useEventQuery } from '../../queries/network/events';
import { EventForm } from './components/EventForm';

function ExistingEventForm({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useEventQuery(eventId);
  return (
    <FormLoader backIcon="arrow-left" title={t('network.events.edit')} query={query}>
      {(event) => <EventForm event={event} />}
    </FormLoader>
  );
}

export function EventFormScreen({ route }: RouteProps<'EventForm'>): ReactElement {
  const { t } = useTranslation();
  const eventId = route.params?.eventId;
  return (
    <EditorOnly title={t('network.events.title')}>
      {eventId ? <ExistingEventForm eventId={eventId} /> : <EventForm />}
    </EditorOnly>
  );
}
