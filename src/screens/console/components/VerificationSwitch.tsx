import type { Company } from '@garaa/domain/companies/company';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ConfirmProvider';
import { ListGroup } from '../../../components/ListGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { showToast } from '../../../components/toast';
import { useSetVerifiedMutation } from '../../../queries/companies/companies';

/** An editor's control of the verified mark. */
export function VerificationSwitch({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const setVerified = useSetVerifiedMutation();
  const { id: companyId, name } = company;

  async function changeMark(isVerified: boolean): Promise<void> {
    const action = isVerified ? 'grant' : 'revoke';
    const isConfirmed = await confirm({
      title: t(`companies.verification.${action}.title`, { name }),
      message: t(`companies.verification.${action}.message`, { name }),
      confirmLabel: t(`companies.verification.${action}.confirm`),
      isDestructive: !isVerified,
    });
    if (!isConfirmed) return;
    setVerified.mutate({ companyId, name, isVerified }, () =>
      showToast(t(`companies.verification.${action}.done`)),
    );
  }

  return (
    <ListGroup>
      <SwitchRow
        icon="check-decagram"
        title={t('companies.verification.label')}
        subtitle={t('companies.verification.hint')}
        value={company.isVerified}
        onChange={changeMark}
      />
    </ListGroup>
  );
}
