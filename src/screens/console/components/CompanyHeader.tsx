import type { Company } from '@garaa/domain/companies/company';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { CompanyLogo } from '../../../components/CompanyLogo';
import { GradientHeader } from '../../../components/GradientHeader';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { showErrorToast } from '../../../components/toast';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { useServices } from '../../../context/ServicesContext';
import { formatCompanyFacts } from '../../../i18n/companyText';
import { buildDeepLink } from '../../../navigation/links';

function CompanyActions({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { systemActions } = useServices();
  const isMember = useCurrentUser().companyId === company.id;

  function shareCompany(): void {
    const link = buildDeepLink(`companies/${company.id}`);
    systemActions
      .shareText(t('companies.profile.shareText', { name: company.name, link }))
      .catch(showErrorToast);
  }

  return (
    <>
      {isMember && (
        <IconButton
          icon="pencil-outline"
          variant="onGradient"
          accessibilityLabel={t('companies.form.editTitle')}
          onPress={() => navigation.navigate('CompanyForm')}
        />
      )}
      <IconButton
        icon="share-variant-outline"
        variant="onGradient"
        accessibilityLabel={t('common.share')}
        onPress={shareCompany}
      />
    </>
  );
}

export function CompanyHeader({ company }: { company: Company | undefined }): ReactElement {
  const { t } = useTranslation();
  if (!company) return <GradientHeader />;
  const { name, isVerified } = company;
  return (
    <GradientHeader actions={<CompanyActions company={company} />}>
      <Row gap="md">
        <CompanyLogo name={name} mediaKey={company.logoKey} size={76} />
        <Column flex gap="xs">
          <AppText role="heading" variant="title" color="onPrimary" numberOfLines={3}>
            {name}
          </AppText>
          <AppText variant="footnote" color="onPrimary">
            {formatCompanyFacts(company)}
          </AppText>
          <Tag
            tone="onGradient"
            icon={isVerified ? 'check-decagram' : 'help-circle-outline'}
            label={t(isVerified ? 'common.verified' : 'companies.profile.unverified')}
          />
        </Column>
      </Row>
    </GradientHeader>
  );
}
