import type { Coordinates } from '@garaa/domain/common/geo';
import { getLocationName } from '@garaa/domain/common/locations';
import { formatSalaryRange } from '@garaa/domain/jobs/salary';
import { isVacancyOpen, type VacancySummary } from '@garaa/domain/jobs/vacancy';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../i18n/joinFacts';
import { formatRelativeDay } from '../../i18n/relativeTime';
import { formatDistance, formatSalary, formatShifts } from '../../i18n/vacancyText';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import { CompanyLogo } from '../CompanyLogo';
import { IconLabel } from '../IconLabel';
import { Row } from '../Row';
import { Tag } from '../Tag';
import { useNowMs } from '../useNowMs';
import { VerifiedMark } from '../VerifiedMark';
import { SaveVacancyButton } from './SaveVacancyButton';
import { VacancyTypeTag } from './VacancyTypeTag';

export interface VacancyCardProps {
  vacancy: VacancySummary;
  /** Adds the distance from this point. */
  origin?: Coordinates | null;
  /** Called when the card opens the vacancy. */
  onOpen?: () => void;
}

export function VacancyCard({ vacancy, origin, onOpen }: VacancyCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      testID={`vacancy-card-${vacancy.id}`}
      accessibilityLabel={`${vacancy.title}, ${vacancy.company.name}, ${formatSalary(vacancy)}`}
      onPress={() => {
        // The second tap of a double tap would push the vacancy again.
        if (!navigation.isFocused()) return;
        onOpen?.();
        // A push, so that a similar job opens above the one that lists it.
        navigation.dispatch(StackActions.push('JobDetail', { vacancyId: vacancy.id }));
      }}
      action={<SaveVacancyButton vacancy={vacancy} />}
    >
      <CardContent vacancy={vacancy} origin={origin} />
    </Card>
  );
}

/** The card without its controls, for a vacancy that is not saved yet. */
export function VacancyCardPreview({ vacancy }: { vacancy: VacancySummary }): ReactElement {
  return (
    <Card>
      <CardContent vacancy={vacancy} />
    </Card>
  );
}

function CardContent({ vacancy, origin }: VacancyCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useNowMs();
  const { company, shifts } = vacancy;
  const isOpen = isVacancyOpen(vacancy, nowMs);
  const salaryRange = formatSalaryRange(vacancy);
  const location = joinFacts(
    getLocationName(vacancy.city, vacancy.district),
    formatDistance(vacancy, origin),
  );
  return (
    <>
      <Row gap="md" align="flex-start" style={styles.heading}>
        <CompanyLogo name={company.name} mediaKey={company.logoKey} />
        <Column flex gap="xxs">
          <AppText variant="subheading" color={isOpen ? 'text' : 'secondary'} numberOfLines={2}>
            {vacancy.title}
          </AppText>
          <Row gap="xs">
            <AppText variant="small" color="secondary" numberOfLines={1}>
              {company.name}
            </AppText>
            {company.isVerified && <VerifiedMark />}
          </Row>
        </Column>
      </Row>
      <Row wrap justify="space-between">
        <AppText weight="semiBold" color={isOpen && salaryRange ? 'green' : 'secondary'}>
          {salaryRange ?? t('jobs.salaryNotStated')}
          {salaryRange !== null && (
            <AppText variant="footnote" color="secondary">
              {` / ${t(`jobs.salaryPeriods.${vacancy.salaryPeriod}`)}`}
            </AppText>
          )}
        </AppText>
        {isOpen ? (
          <VacancyTypeTag type={vacancy.type} />
        ) : (
          <Tag tone="red" label={t(vacancy.status === 'closed' ? 'jobs.closed' : 'jobs.expired')} />
        )}
      </Row>
      <Row align="flex-start" style={styles.facts}>
        <Row flex wrap gap="md" style={styles.labels}>
          <IconLabel variant="caption" icon="map-marker-outline" label={location} />
          {shifts.length > 0 && (
            <IconLabel variant="caption" icon="clock-outline" label={formatShifts(shifts)} />
          )}
        </Row>
        <AppText variant="caption" color="secondary">
          {formatRelativeDay(vacancy.createdAt)}
        </AppText>
      </Row>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  heading: { paddingRight: spacing.xxl },
  facts: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  labels: { rowGap: spacing.xs },
}));
