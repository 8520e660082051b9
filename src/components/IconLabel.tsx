import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ForegroundColor } from '../theme/theme';
import { typography, type TextVariant } from '../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface IconLabelProps {
  icon: IconName;
  label: string;
  variant?: TextVariant;
  color?: ForegroundColor;
  numberOfLines?: number;
}

export function IconLabel({
  icon,
  label,
  variant = 'footnote',
  color = 'secondary',
  numberOfLines,
}: IconLabelProps): ReactElement {
  return (
    <Row gap="xs" style={styles.row}>
      <Icon name={icon} size={typography[variant].fontSize + 3} color={color} />
      <AppText variant={variant} color={color} numberOfLines={numberOfLines}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexShrink: 1 } });
