import { calculateCompleteness, type CompletenessStep } from '@garaa/domain/profile/completeness';
import { cvSectionSchema } from '@garaa/domain/profile/cv';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { toPercent } from '../../../components/progress';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { useCvEntriesQuery } from '../../../queries/profile/cv';
import { useAccountQuery } from '../../../queries/users/account';
import { createStyles } from '../../../theme/createStyles';

/** The score, and a shortcut to the form of the next step. It keeps its size while loading. */
export function CompletenessCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const account = useAccountQuery().data;
  const entries = useCvEntriesQuery(user.id).data;
  const completeness = account && entries && calculateCompleteness(user, account.phone, entries);
  const nextStep = completeness?.nextStep;

  function getHint(): string {
    if (!completeness) return t('profile.completeness.unknown');
    if (!nextStep) return t('profile.completeness.complete');
    return t('profile.completeness.nextStep', {
      step: t(`profile.completeness.steps.${nextStep}`),
    });
  }

  function openStep(step?: CompletenessStep | null): void {
    const section = cvSectionSchema.safeParse(step).data;
    if (section) navigation.navigate('CvEntryForm', { section });
    else navigation.navigate('ProfileForm');
  }

  const title = t('profile.completeness.title');
  const percent = completeness ? `${toPercent(completeness.score)}%` : '';
  return (
    <Touchable
      accessibilityLabel={`${title} ${percent}`}
      accessibilityHint={getHint()}
      onPress={() => openStep(nextStep)}
      style={styles.card}
    >
      <Row>
        <AppText variant="bodyStrong" color="onPrimary" flex>
          {title}
        </AppText>
        <AppText variant="body" weight="semiBold" color="onPrimary">
          {percent}
        </AppText>
      </Row>
      <ProgressBar isOnGradient progress={completeness?.score ?? 0} accessibilityLabel={title} />
      <Row>
        <AppText variant="footnote" color="onPrimary" flex>
          {getHint()}
        </AppText>
        {!!nextStep && <Icon name="arrow-right" size={16} color="onPrimary" />}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ onGradient, radii, spacing }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: onGradient.fill,
  },
}));
