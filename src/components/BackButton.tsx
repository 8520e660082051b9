import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type IconButtonVariant } from './IconButton';

interface BackButtonProps {
  variant?: IconButtonVariant;
  icon?: 'arrow-left' | 'close';
  onPress?: () => void;
}

export function BackButton({
  variant = 'outlined',
  icon = 'arrow-left',
  onPress,
}: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function goBack(): void {
    if (navigation.canGoBack()) navigation.goBack();
    // A screen opened by a link has no history.
    else navigation.dispatch(CommonActions.reset({ routes: [{ name: 'Main' }] }));
  }

  return (
    <IconButton
      icon={icon}
      variant={variant}
      accessibilityLabel={t(icon === 'close' ? 'common.close' : 'common.back')}
      onPress={onPress ?? goBack}
    />
  );
}
