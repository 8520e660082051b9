import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ForbiddenScreen } from '../../components/ForbiddenScreen';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { RowSkeleton } from '../../components/RowSkeleton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { joinFacts } from '../../i18n/joinFacts';
import { useCompanyQuery } from '../../queries/companies/companies';
import { useTeamQuery } from '../../queries/companies/team';
import { InvitationCard } from './components/InvitationCard';
import { MemberRow } from './components/MemberRow';
import { useTeamActions } from './components/useTeamActions';

function CompanyTeam({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const teamQuery = useTeamQuery(companyId);
  const companyName = useCompanyQuery(companyId).data?.name ?? '';
  const { leaveTeam } = useTeamActions();

  return (
    <Screen title={t('companies.team.title')} subtitle={companyName}>
      <QueryContent query={teamQuery} skeleton={<RowSkeleton count={3} />}>
        {(team) => (
          <ScrollContent onRefresh={teamQuery.refetch}>
            {team.ownerId === user.id ? (
              <InvitationCard
                companyName={companyName}
                pendingCount={team.pendingInvitationCount}
              />
            ) : (
              <Banner message={t('companies.team.memberHelp')} />
            )}
            <Section title={joinFacts(t('companies.team.members'), `${team.members.length}`)}>
              <ListGroup>
                {team.members.map((member) => (
                  <MemberRow key={member.id} member={member} ownerId={team.ownerId} />
                ))}
              </ListGroup>
            </Section>
            <ListGroup>
              <ListRow
                isDestructive
                icon="logout"
                title={t('companies.team.leave.label')}
                trailing={null}
                onPress={() => leaveTeam(team)}
              />
            </ListGroup>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

export function CompanyTeamScreen(): ReactElement {
  const { t } = useTranslation();
  const { companyId } = useCurrentUser();
  return companyId ? (
    <CompanyTeam companyId={companyId} />
  ) : (
    <ForbiddenScreen title={t('companies.team.title')} />
  );
}
