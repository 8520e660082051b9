import { SKILL_LEVELS, type CvEntry, type SkillLevel } from '@garaa/domain/profile/cv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCvPeriod } from '../../i18n/profileText';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { IconLabel } from '../IconLabel';
import { Row } from '../Row';

function SkillMeter({ level }: { level: SkillLevel }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs" align="flex-end">
      <AppText variant="caption" color="secondary">
        {t(`profile.cv.levels.level${level}`)}
      </AppText>
      <Row gap="xxs" aria-hidden>
        {SKILL_LEVELS.map((step) => (
          <View key={step} style={[styles.step, step <= level && styles.reachedStep]} />
        ))}
      </Row>
    </Column>
  );
}

export function CvEntryDetails({ entry }: { entry: CvEntry }): ReactElement {
  const styles = useStyles();
  const period = formatCvPeriod(entry);
  return (
    <Row gap="md">
      <Column flex gap="xxs">
        <AppText variant="bodyStrong">{entry.title}</AppText>
        {!!entry.organisation && <AppText variant="small">{entry.organisation}</AppText>}
        {!!period && <IconLabel icon="calendar-blank-outline" label={period} />}
        {!!entry.description && (
          <AppText variant="small" color="secondary" style={styles.description}>
            {entry.description}
          </AppText>
        )}
      </Column>
      {entry.level !== null && <SkillMeter level={entry.level} />}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  step: { width: 14, height: 6, borderRadius: radii.full, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.primary },
  description: { marginTop: spacing.xs },
}));
