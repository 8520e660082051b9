import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { IconTile, type TileTone } from './IconTile';
import { Row } from './Row';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: TileTone;
  /** An avatar or logo in place of the icon tile. */
  leading?: ReactNode;
  /** Static content in place of the chevron; null shows nothing. */
  trailing?: ReactNode;
  /** Buttons at the end, outside the pressable area. */
  action?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  /** The line limit of the subtitle. */
  numberOfLines?: number;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  action,
  onPress,
  isDestructive,
  numberOfLines = 2,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const hasChevron = !!onPress && !action && trailing === undefined;
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={isDestructive ? 'red' : tone} />}
      <Column flex gap="xxs">
        <AppText variant="bodyStrong" color={isDestructive ? 'red' : 'text'} numberOfLines={3}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="footnote" color="secondary" numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {hasChevron ? <Icon name="chevron-right" /> : trailing}
    </>
  );
  const style = [styles.content, !!action && styles.besideAction];
  const row = onPress ? (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? title}
      accessibilityHint={subtitle}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
  if (!action) return row;
  return (
    <Row>
      {row}
      {action}
    </Row>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: 10,
  },
  besideAction: { flex: 1 },
}));
