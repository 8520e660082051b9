import {
  SHIFTS,
  toggleAvailability,
  WEEKDAYS,
  type Availability,
  type Shift,
} from '@garaa/domain/jobs/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/createStyles';

const SHIFT_ICONS: Record<Shift, IconName> = {
  morning: 'weather-sunset-up',
  afternoon: 'white-balance-sunny',
  evening: 'weather-sunset-down',
  night: 'weather-night',
};

interface AvailabilityGridProps {
  availability: Availability;
  onChange: (availability: Availability) => unknown;
}

/** A row for each weekday and a column for each shift, whose heading toggles the whole week. */
export function AvailabilityGrid({ availability, onChange }: AvailabilityGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function toggleShift(shift: Shift): void {
    const isFull = availability[shift].length === WEEKDAYS.length;
    onChange({ ...availability, [shift]: isFull ? [] : WEEKDAYS });
  }

  return (
    <Card gap="xs">
      <Row gap="xs">
        <View style={styles.weekday} />
        {SHIFTS.map((shift) => (
          <Touchable
            key={shift}
            accessibilityLabel={t('jobs.availability.wholeWeek', {
              shift: t(`jobs.shifts.${shift}`),
            })}
            onPress={() => toggleShift(shift)}
            style={styles.cell}
          >
            <Icon name={SHIFT_ICONS[shift]} color="primary" />
            <AppText variant="caption" weight="medium">
              {t(`jobs.shifts.${shift}`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
      {WEEKDAYS.map((weekday) => (
        <Row key={weekday} gap="xs">
          <View style={styles.weekday}>
            <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
              {t(`jobs.weekdayNames.${weekday}`)}
            </AppText>
          </View>
          {SHIFTS.map((shift) => {
            const isFree = availability[shift].includes(weekday);
            return (
              <Touchable
                key={shift}
                role="checkbox"
                aria-checked={isFree}
                accessibilityLabel={`${t(`jobs.weekdayNames.${weekday}`)}, ${t(`jobs.shifts.${shift}`)}`}
                onPress={() => onChange(toggleAvailability(availability, weekday, shift))}
                style={[styles.cell, isFree ? styles.free : styles.busy]}
              >
                <Icon
                  name={isFree ? 'check' : 'plus'}
                  size={isFree ? 22 : 16}
                  color={isFree ? 'onPrimary' : 'secondary'}
                />
              </Touchable>
            );
          })}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  weekday: { width: 64 },
  cell: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  free: { backgroundColor: colors.primaryFill },
  busy: { backgroundColor: colors.muted },
}));
