import type { Invitation } from '@garaa/domain/companies/invitation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { useCreateInvitationMutation } from '../../../queries/companies/team';
import { InvitationSheet } from './InvitationSheet';
import { useTeamActions } from './useTeamActions';

interface InvitationCardProps {
  companyName: string;
  pendingCount: number;
}

export function InvitationCard({ companyName, pendingCount }: InvitationCardProps): ReactElement {
  const { t } = useTranslation();
  const createInvitation = useCreateInvitationMutation();
  const { revokeInvitations } = useTeamActions();
  const [invitation, setInvitation] = useState<Invitation | null>(null);

  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon="account-multiple-plus-outline" size={48} />
        <Column flex gap="xxs">
          <AppText variant="subheading">{t('companies.team.invite.title')}</AppText>
          <AppText variant="footnote" color="secondary">
            {t('companies.team.invite.message')}
          </AppText>
        </Column>
      </Row>
      <Button
        icon="key-outline"
        label={t('companies.team.invite.create')}
        isLoading={createInvitation.isPending}
        onPress={() => createInvitation.mutate(null, setInvitation)}
      />
      {pendingCount > 0 && (
        <Banner
          tone="amber"
          icon="timer-sand"
          message={t('companies.team.invite.pending', { count: pendingCount })}
          action={{ label: t('companies.team.revoke.label'), onPress: revokeInvitations }}
        />
      )}
      {invitation && (
        <InvitationSheet
          invitation={invitation}
          companyName={companyName}
          onClose={() => setInvitation(null)}
        />
      )}
    </Card>
  );
}
