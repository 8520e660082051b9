import { formatTime, getDay } from '@garaa/domain/common/dates';
import type { CommunityEvent } from '@garaa/domain/network/event';
import {
  eventFormSchema,
  MAX_EVENT_DESCRIPTION_LENGTH,
  MAX_EVENT_PLACE_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
} from '@garaa/domain/network/eventContracts';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { FormDateField } from '../../../components/form/FormDateField';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { useZodForm } from '../../../components/form/useZodForm';
import { showToast } from '../../../components/toast';
import { useItemId } from '../../../queries/core/useNewId';
import { useSaveEventMutation } from '../../../queries/network/events';

export function EventForm({ event }: { event?: CommunityEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const eventId = useItemId(event?.id);
  const [today] = useState(() => getDay(Date.now()));
  const { mutateAsync: saveEvent } = useSaveEventMutation();
  const form = useZodForm({
    schema: eventFormSchema,
    initialValues: {
      title: event?.title ?? '',
      description: event?.description ?? '',
      place: event?.place ?? '',
      day: event ? getDay(event.startsAt) : '',
      time: event ? formatTime(event.startsAt) : '',
      capacity: String(event?.capacity ?? ''),
    },
    async onSubmit(fields) {
      await saveEvent({ eventId, ...fields });
      showToast(t('common.saved'));
      navigation.dispatch(StackActions.popTo('EventDetail', { eventId }));
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(event ? 'network.events.edit' : 'network.events.create')}
      submitLabel={t('common.save')}
    >
      {!!event?.registrationCount && <Banner message={t('network.events.editNotice')} />}
      <FormTextField
        name="title"
        label={t('network.events.name')}
        maxLength={MAX_EVENT_TITLE_LENGTH}
      />
      <FormDateField name="day" label={t('network.events.day')} minimumDay={today} />
      <FormDateField name="time" mode="time" label={t('network.events.time')} />
      <FormTextField
        name="place"
        icon="map-marker-outline"
        label={t('network.events.place')}
        maxLength={MAX_EVENT_PLACE_LENGTH}
      />
      <FormTextField
        isOptional
        name="capacity"
        inputMode="numeric"
        icon="seat-outline"
        label={t('network.events.capacity')}
        hint={t('network.events.capacityHint')}
      />
      <FormTextField
        multiline
        name="description"
        label={t('network.events.about')}
        maxLength={MAX_EVENT_DESCRIPTION_LENGTH}
      />
    </FormScreen>
  );
}
