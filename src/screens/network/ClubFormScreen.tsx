import {
  clubCategorySchema,
  clubFormSchema,
  MAX_CLUB_DESCRIPTION_LENGTH,
  MAX_CLUB_NAME_LENGTH,
  type Club,
} from '@garaa/domain/network/club';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorOnly } from '../../components/EditorOnly';
import { ErrorState } from '../../components/ErrorState';
import { FormChipsField } from '../../components/form/FormChipsField';
import { FormLoader } from '../../components/form/FormLoader';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useZodForm } from '../../components/form/useZodForm';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import type { RouteProps } from '../../navigation/types';
import { useItemId } from '../../queries/core/useNewId';
import { useClubsQuery, useSaveClubMutation } from '../../queries/network/clubs';

function ClubForm({ club }: { club?: Club }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clubId = useItemId(club?.id);
  const { mutateAsync: saveClub } = useSaveClubMutation();
  const form = useZodForm({
    schema: clubFormSchema,
    initialValues: {
      name: club?.name ?? '',
      description: club?.description ?? '',
      category: club?.category ?? null,
    },
    async onSubmit(fields) {
      await saveClub({ clubId, ...fields });
      showToast(t('common.saved'));
      navigation.dispatch(StackActions.popTo('ClubDetail', { clubId }));
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(club ? 'network.clubs.edit' : 'network.clubs.create')}
      submitLabel={t('common.save')}
    >
      <FormTextField name="name" label={t('network.clubs.name')} maxLength={MAX_CLUB_NAME_LENGTH} />
      <FormChipsField
        name="category"
        label={t('network.clubs.category')}
        options={clubCategorySchema.options.map((value) => ({
          value,
          label: t(`network.clubs.categories.${value}`),
        }))}
      />
      <FormTextField
        multiline
        name="description"
        label={t('network.clubs.description')}
        hint={t('network.clubs.descriptionHint')}
        maxLength={MAX_CLUB_DESCRIPTION_LENGTH}
      />
    </FormScreen>
  );
}

function ExistingClubForm({ clubId }: { clubId: string }): ReactElement {
  const { t } = useTranslation();
  const title = t('network.clubs.edit');
  const query = useClubsQuery();
  return (
    <FormLoader title={title} backIcon="arrow-left" query={query}>
      {(clubs) => {
        const club = clubs.find(({ id }) => id === clubId);
        if (club) return <ClubForm club={club} />;
        return (
          <Screen title={title}>
            <ErrorState code="not_found" />
          </Screen>
        );
      }}
    </FormLoader>
  );
}

export function ClubFormScreen({ route }: RouteProps<'ClubForm'>): ReactElement {
  const { t } = useTranslation();
  const clubId = route.params?.clubId;
  return (
    <EditorOnly title={t('network.clubs.title')}>
      {clubId ? <ExistingClubForm clubId={clubId} /> : <ClubForm />}
    </EditorOnly>
  );
}
