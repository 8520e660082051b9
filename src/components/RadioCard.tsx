import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface RadioCardProps {
  title: string;
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

export function RadioCard({
  title,
  description,
  icon,
  isSelected,
  onPress,
  isDisabled,
}: RadioCardProps): ReactElement {
  return (
    <Touchable
      role="radio"
      accessibilityLabel={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
    >
      <Card isSelected={isSelected}>
        <Row gap="md">
          {icon && <IconTile icon={icon} size={44} tone={isSelected ? 'filled' : 'neutral'} />}
          <Column flex gap="xxs">
            <AppText variant="subheading">{title}</AppText>
            {!!description && (
              <AppText variant="footnote" color="secondary">
                {description}
              </AppText>
            )}
          </Column>
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            size={22}
            color={isSelected ? 'primary' : 'secondary'}
          />
        </Row>
      </Card>
    </Touchable>
  );
}
