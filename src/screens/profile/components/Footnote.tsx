import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';

export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name="information-outline" size={16} />
      <AppText variant="caption" color="secondary" flex>
        {text}
      </AppText>
    </Row>
  );
}
