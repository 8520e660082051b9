import { acceptInvitationContract } from '@garaa/domain/companies/invitation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ForbiddenScreen } from '../../components/ForbiddenScreen';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useZodForm } from '../../components/form/useZodForm';
import { showToast } from '../../components/toast';
import { useCurrentUser } from '../../context/CurrentUserContext';
import type { RouteProps } from '../../navigation/types';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useAcceptInvitationMutation } from '../../queries/companies/team';

export function JoinCompanyScreen({ route }: RouteProps<'JoinCompany'>): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const openTab = useOpenTab();
  const acceptInvitation = useAcceptInvitationMutation();
  const form = useZodForm({
    schema: acceptInvitationContract.input,
    initialValues: { code: route.params?.code ?? '' },
    async onSubmit(input) {
      const { companyName } = await acceptInvitation.mutateAsync(input);
      showToast(t('companies.team.join.done', { name: companyName }));
      openTab('Console');
    },
  });

  const title = t('companies.team.join.title');
  if (role !== 'employer') return <ForbiddenScreen title={title} />;
  return (
    <FormScreen form={form} title={title} submitLabel={t('companies.team.join.submit')}>
      <EmptyState
        isCompact
        icon="account-key-outline"
        title={t('companies.team.join.heading')}
        message={t('companies.team.join.message')}
      />
      <FormTextField
        name="code"
        icon="key-outline"
        label={t('companies.team.invite.codeTitle')}
        hint={t('companies.team.join.hint')}
        placeholder="0000-0000-0000"
        inputMode="numeric"
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
