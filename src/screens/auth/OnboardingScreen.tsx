import { onboardingSchema } from '@garaa/domain/auth/onboarding';
import { CAPITAL_CODE } from '@garaa/domain/common/locations';
import { MAX_DISPLAY_NAME_LENGTH } from '@garaa/domain/users/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { CITY_OPTIONS } from '../../components/form/cityOptions';
import { FieldFrame } from '../../components/form/FieldFrame';
import { FormCheckboxField } from '../../components/form/FormCheckboxField';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSelectField } from '../../components/form/FormSelectField';
import { FormTextField } from '../../components/form/FormTextField';
import { useZodForm } from '../../components/form/useZodForm';
import { GradientHeader } from '../../components/GradientHeader';
import { IconButton } from '../../components/IconButton';
import { RadioCard } from '../../components/RadioCard';
import { useCompleteOnboardingMutation } from '../../queries/auth/mutations';
import { useSignOut } from '../../queries/auth/session';
import { LegalLinks } from './components/LegalLinks';

const ROLE_CHOICES = [
  { role: 'student', icon: 'school-outline' },
  { role: 'employer', icon: 'domain' },
] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const completeOnboarding = useCompleteOnboardingMutation();
  const form = useZodForm({
    schema: onboardingSchema,
    initialValues: { role: 'student', displayName: '', city: CAPITAL_CODE, hasConsented: false },
    onSubmit: completeOnboarding.mutateAsync,
  });

  const header = (
    <GradientHeader
      isTabRoot
      title={t('auth.onboarding.title')}
      subtitle={t('auth.onboarding.subtitle')}
      actions={
        <IconButton
          icon="logout"
          variant="onGradient"
          accessibilityLabel={t('auth.onboarding.switchAccount')}
          onPress={() => void signOut()}
        />
      }
    />
  );

  return (
    <FormScreen
      form={form}
      header={header}
      submitLabel={t('auth.onboarding.submit')}
      hasUnsavedInput={false}
    >
      <FieldFrame label={t('auth.onboarding.roleLabel')} hint={t('auth.onboarding.roleHint')}>
        <Column role="radiogroup">
          {ROLE_CHOICES.map(({ role, icon }) => (
            <RadioCard
              key={role}
              icon={icon}
              title={t(`auth.roles.${role}`)}
              description={t(`auth.onboarding.${role}Description`)}
              isSelected={form.values.role === role}
              onPress={() => void form.setFieldValue('role', role)}
            />
          ))}
        </Column>
      </FieldFrame>
      <FormTextField
        name="displayName"
        icon="account-outline"
        label={t('auth.onboarding.nameLabel')}
        placeholder={t('auth.onboarding.namePlaceholder')}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormSelectField
        name="city"
        icon="map-marker-outline"
        label={t('auth.onboarding.cityLabel')}
        options={CITY_OPTIONS}
      />
      <Column gap="none">
        <FormCheckboxField name="hasConsented" label={t('auth.onboarding.consentLabel')} />
        <LegalLinks />
      </Column>
    </FormScreen>
  );
}
