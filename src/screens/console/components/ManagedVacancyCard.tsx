import { formatDay } from '@garaa/domain/common/dates';
import type { ManagedVacancy } from '@garaa/domain/companies/vacancyInput';
import { isVacancyOpen } from '@garaa/domain/jobs/vacancy';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { useNowMs } from '../../../components/useNowMs';
import { joinFacts } from '../../../i18n/joinFacts';
import { spacing } from '../../../theme/metrics';

interface ManagedVacancyCardProps {
  vacancy: ManagedVacancy;
  /** Undefined until they have loaded. */
  applicantCounts: { totalCount: number; newCount: number } | undefined;
  onMenuPress: () => void;
}

/** A vacancy in the console. It opens the applicants. */
export function ManagedVacancyCard({
  vacancy,
  applicantCounts,
  onMenuPress,
}: ManagedVacancyCardProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const navigation = useNavigation();
  const { id, title, type, deadline, status } = vacancy;
  const isExpired = status === 'open' && !isVacancyOpen(vacancy, nowMs);
  const deadlineText = deadline
    ? t('companies.console.until', { day: formatDay(deadline) })
    : t('companies.console.noDeadline');
  const countText =
    applicantCounts && t('companies.console.applicantCount', { count: applicantCounts.totalCount });
  const totalText = countText ?? t('jobs.detail.applicants');
  const newText = applicantCounts?.newCount
    ? t('companies.console.newCount', { count: applicantCounts.newCount })
    : null;

  return (
    <Card
      testID={`managed-vacancy-${id}`}
      gap="md"
      accessibilityLabel={joinFacts(title, totalText, newText)}
      onPress={() => navigation.navigate('Applicants', { vacancyId: id })}
      action={
        <IconButton
          icon="dots-vertical"
          accessibilityLabel={t('companies.console.menu.label', { title })}
          onPress={onMenuPress}
        />
      }
    >
      <Column gap="xs" style={{ paddingRight: spacing.xxl }}>
        <AppText variant="subheading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="footnote" color="secondary">
          {joinFacts(t(`jobs.types.${type}`), status === 'open' ? deadlineText : t('jobs.closed'))}
        </AppText>
        {isExpired && <Tag tone="red" icon="clock-alert-outline" label={t('jobs.expired')} />}
        {vacancy.isClosedByModerator && (
          <Tag
            tone="red"
            icon="shield-alert-outline"
            label={t('companies.console.closedByModerator')}
          />
        )}
      </Column>
      <Divider />
      <Row>
        <Icon name="account-multiple-outline" />
        <Row flex wrap>
          <AppText variant="label" color={applicantCounts?.totalCount ? 'text' : 'secondary'}>
            {totalText}
          </AppText>
          {newText && <Tag tone="amber" label={newText} />}
        </Row>
        <Icon name="chevron-right" />
      </Row>
    </Card>
  );
}
