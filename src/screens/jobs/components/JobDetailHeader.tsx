import type { VacancySummary } from '@garaa/domain/jobs/vacancy';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ActionSheet } from '../../../components/ActionSheet';
import { CompanyLogo } from '../../../components/CompanyLogo';
import { GradientHeader } from '../../../components/GradientHeader';
import { IconButton } from '../../../components/IconButton';
import { SaveVacancyButton } from '../../../components/jobs/SaveVacancyButton';
import { showErrorToast } from '../../../components/toast';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { useServices } from '../../../context/ServicesContext';
import { formatSalary } from '../../../i18n/vacancyText';
import { buildDeepLink } from '../../../navigation/links';
import { createStyles } from '../../../theme/createStyles';

const LOGO_SIZE = 64;
export const LOGO_OVERHANG = LOGO_SIZE / 2;
const TIMING = { duration: 180 };

interface JobDetailHeaderProps {
  vacancy: VacancySummary | undefined;
  hasLogo: boolean;
  /** Replaces the cover and its logo with the title. */
  isScrolled: boolean;
}

export function JobDetailHeader({
  vacancy,
  hasLogo,
  isScrolled,
}: JobDetailHeaderProps): ReactElement {
  const styles = useStyles();
  const isExpanded = hasLogo && !isScrolled;
  const coverStyle = useAnimatedStyle(() => ({
    height: withTiming(isExpanded ? LOGO_OVERHANG : 0, TIMING),
  }));
  const logoStyle = useAnimatedStyle(() => ({ opacity: withTiming(isExpanded ? 1 : 0, TIMING) }));
  return (
    <View style={styles.header}>
      <GradientHeader
        isCover
        title={isScrolled ? vacancy?.title : undefined}
        actions={vacancy && <HeaderActions vacancy={vacancy} />}
        style={styles.cover}
      >
        <Animated.View style={coverStyle} />
      </GradientHeader>
      {vacancy && (
        <Animated.View style={[styles.logo, logoStyle]}>
          <CompanyLogo
            name={vacancy.company.name}
            mediaKey={vacancy.company.logoKey}
            size={LOGO_SIZE}
          />
        </Animated.View>
      )}
    </View>
  );
}

function HeaderActions({ vacancy }: { vacancy: VacancySummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { companyId } = useCurrentUser();
  const { systemActions } = useServices();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function shareVacancy(): void {
    const lines = [
      `${vacancy.title} · ${vacancy.company.name}`,
      formatSalary(vacancy),
      buildDeepLink(`jobs/${vacancy.id}`),
    ];
    systemActions.shareText(lines.join('\n')).catch(showErrorToast);
  }

  return (
    <>
      <SaveVacancyButton vacancy={vacancy} isOnGradient />
      <IconButton
        icon="dots-vertical"
        variant="onGradient"
        accessibilityLabel={t('common.more')}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          { label: t('common.share'), icon: 'share-variant-outline', onPress: shareVacancy },
          companyId !== vacancy.companyId && {
            label: t('jobs.detail.report'),
            icon: 'flag-outline',
            isDestructive: true,
            onPress: () =>
              navigation.navigate('ReportForm', { targetType: 'vacancy', targetId: vacancy.id }),
          },
        ]}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  header: { zIndex: 1 },
  cover: { paddingBottom: spacing.xxs },
  logo: {
    position: 'absolute',
    left: sizes.gutter - spacing.xs,
    bottom: -LOGO_OVERHANG - spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.bar + spacing.xxs,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
}));
