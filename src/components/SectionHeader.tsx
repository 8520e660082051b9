import type { ReactElement } from 'react';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Row';

export interface LabeledAction {
  label: string;
  onPress: () => unknown;
}

export interface SectionHeaderProps {
  title: string;
  action?: LabeledAction;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row gap="md">
      <AppText role="heading" variant="subheading" flex>
        {title}
      </AppText>
      {action && (
        <Button {...action} variant="text" size="small" style={{ marginVertical: -spacing.md }} />
      )}
    </Row>
  );
}
