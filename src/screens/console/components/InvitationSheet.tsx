import { formatDateTime } from '@garaa/domain/common/dates';
import { formatInvitationCode, type Invitation } from '@garaa/domain/companies/invitation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { GradientCard } from '../../../components/GradientCard';
import { Sheet } from '../../../components/Sheet';
import { Tag } from '../../../components/Tag';
import { showErrorToast } from '../../../components/toast';
import { useServices } from '../../../context/ServicesContext';
import { buildDeepLink } from '../../../navigation/links';

interface InvitationSheetProps {
  invitation: Invitation;
  companyName: string;
  onClose: () => void;
}

/** The only time that a code is shown: the server keeps just its hash. */
export function InvitationSheet({
  invitation,
  companyName,
  onClose,
}: InvitationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { systemActions } = useServices();
  const code = formatInvitationCode(invitation.code);

  function shareCode(): Promise<void> {
    const link = buildDeepLink(`console/join?code=${code}`);
    const text = t('companies.team.invite.shareText', { name: companyName, code, link });
    return systemActions.shareText(text).catch(showErrorToast);
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('companies.team.invite.codeTitle')}
      footer={
        <>
          <Button variant="secondary" label={t('common.close')} onPress={onClose} />
          <Button flex icon="share-variant-outline" label={t('common.send')} onPress={shareCode} />
        </>
      }
    >
      <GradientCard>
        <Column align="center" paddingY="sm">
          <AppText selectable variant="display" color="onPrimary" maxFontSizeMultiplier={1}>
            {code}
          </AppText>
          <Tag
            tone="onGradient"
            icon="timer-sand"
            label={t('companies.team.invite.expiresAt', {
              time: formatDateTime(invitation.expiresAt),
            })}
          />
        </Column>
      </GradientCard>
      <AppText variant="small" color="secondary">
        {t('companies.team.invite.steps')}
      </AppText>
      <Banner message={t('companies.team.invite.codeHelp')} />
    </Sheet>
  );
}
