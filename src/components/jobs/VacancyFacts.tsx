import { formatDate } from '@garaa/domain/common/dates';
import type { Coordinates } from '@garaa/domain/common/geo';
import { DISTRICTS, getLocationName } from '@garaa/domain/common/locations';
import type { VacancySummary } from '@garaa/domain/jobs/vacancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { joinFacts } from '../../i18n/joinFacts';
import { formatDistance, formatShifts, formatWeekdays } from '../../i18n/vacancyText';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Row } from '../Row';

/** A longer name would break inside the word in its half of the card. */
const MAX_DISTRICT_NAME_LENGTH = 12;
const MIN_WIDTH_WITH_ICONS = 340;

interface VacancyFactsProps {
  vacancy: VacancySummary;
  origin?: Coordinates | null;
}

export function VacancyFacts({ vacancy, origin }: VacancyFactsProps): ReactElement {
  const { t } = useTranslation();
  const { city, district, deadlineEndsAt } = vacancy;
  const distance = formatDistance(vacancy, origin);
  const fullName = getLocationName(city, district);
  const isAbbreviated = !!distance || fullName.length > MAX_DISTRICT_NAME_LENGTH;
  const locationName = district && isAbbreviated ? DISTRICTS[district].abbreviation : fullName;
  // `deadlineEndsAt` is the first instant of the following day.
  const deadline =
    deadlineEndsAt === null ? t('jobs.detail.noDeadline') : formatDate(deadlineEndsAt - 1);
  const notStated = t('jobs.detail.scheduleNotStated');
  return (
    <Card gap="md">
      <Row align="flex-start">
        <Fact
          icon="map-marker-outline"
          label={t('jobs.detail.location')}
          value={joinFacts(locationName, distance)}
        />
        <Fact
          icon="clock-outline"
          label={t('jobs.detail.shift')}
          value={formatShifts(vacancy.shifts) || notStated}
        />
      </Row>
      <Row align="flex-start">
        <Fact
          icon="calendar-week-outline"
          label={t('jobs.detail.weekdays')}
          value={formatWeekdays(vacancy.weekdays) || notStated}
        />
        <Fact icon="calendar-end-outline" label={t('jobs.detail.deadline')} value={deadline} />
      </Row>
    </Card>
  );
}

function Fact({
  icon,
  label,
  value,
}: {
  icon: IconName;
  label: string;
  value: string;
}): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Row flex align="flex-start">
      {width / fontScale >= MIN_WIDTH_WITH_ICONS && <IconTile icon={icon} size={36} isRound />}
      <Column flex gap="none">
        <AppText variant="caption" color="secondary">
          {label}
        </AppText>
        <AppText variant="label">{value}</AppText>
      </Column>
    </Row>
  );
}
