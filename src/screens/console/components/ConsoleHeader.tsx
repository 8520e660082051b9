import type { Company } from '@garaa/domain/companies/company';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CompanyLogo } from '../../../components/CompanyLogo';
import { GradientHeader } from '../../../components/GradientHeader';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { joinFacts } from '../../../i18n/joinFacts';
import { createStyles } from '../../../theme/createStyles';

const STAT_NAMES = ['open', 'new', 'interviews'] as const;

interface ConsoleHeaderProps {
  company: Company | undefined;
  /** A count is undefined until it has loaded. */
  stats: Record<(typeof STAT_NAMES)[number], number | undefined>;
}

export function ConsoleHeader({ company, stats }: ConsoleHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  const logo = company && (
    <Touchable
      accessibilityLabel={t('companies.console.openProfile')}
      onPress={() => navigation.navigate('CompanyProfile', { companyId: company.id })}
    >
      <CompanyLogo name={company.name} mediaKey={company.logoKey} size={52} />
    </Touchable>
  );
  const subtitle =
    company &&
    joinFacts(
      company.isVerified ? t('common.verified') : null,
      t('companies.console.memberCount', { count: company.memberCount }),
    );
  const actions = (
    <IconButton
      isRound
      icon="pencil-outline"
      variant="onGradient"
      accessibilityLabel={t('companies.form.editTitle')}
      onPress={() => navigation.navigate('CompanyForm')}
    />
  );

  return (
    <GradientHeader
      isTabRoot
      title={company?.name ?? t('navigation.tabs.Console')}
      subtitle={subtitle}
      leading={logo}
      actions={actions}
    >
      <Row align="stretch">
        {STAT_NAMES.map((name) => (
          <View key={name} accessible testID={`console-stat-${name}`} style={styles.tile}>
            <AppText variant="title" color="onPrimary">
              {stats[name] ?? '–'}
            </AppText>
            <AppText variant="caption" color="onPrimary" maxFontSizeMultiplier={1.1}>
              {t(`companies.console.stats.${name}`)}
            </AppText>
          </View>
        ))}
      </Row>
    </GradientHeader>
  );
}

const useStyles = createStyles(({ onGradient, radii, spacing }) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: onGradient.fill,
  },
}));
