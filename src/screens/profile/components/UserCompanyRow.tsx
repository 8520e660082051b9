import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyLogo } from '../../../components/CompanyLogo';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { QueryContent } from '../../../components/QueryContent';
import { RowSkeleton } from '../../../components/RowSkeleton';
import { useCompanyQuery } from '../../../queries/companies/companies';

export function UserCompanyRow({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCompanyQuery(companyId);
  return (
    <QueryContent isInline query={query} skeleton={<RowSkeleton count={1} />}>
      {({ name, logoKey }) => (
        <ListGroup>
          <ListRow
            leading={<CompanyLogo name={name} mediaKey={logoKey} />}
            title={name}
            subtitle={t('profile.user.company')}
            onPress={() => navigation.navigate('CompanyProfile', { companyId })}
          />
        </ListGroup>
      )}
    </QueryContent>
  );
}
