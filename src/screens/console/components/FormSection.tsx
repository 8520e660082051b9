import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { Divider } from '../../../components/Divider';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';

interface FormSectionProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function FormSection({ icon, title, children }: FormSectionProps): ReactElement {
  return (
    <Column gap="lg">
      <Divider />
      <Row gap="md">
        <IconTile icon={icon} size={32} />
        <AppText role="heading" variant="subheading" flex>
          {title}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}
