import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';

interface IdentityRowProps {
  leading: ReactNode;
  title: string;
  subtitle: string | null;
  tag?: ReactNode;
}

/** The head of a card. A tag that does not fit beside the text wraps below it. */
export function IdentityRow({ leading, title, subtitle, tag }: IdentityRowProps): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      {leading}
      <Row flex wrap gap="xs" justify="space-between" style={{ alignSelf: 'center' }}>
        {/* Yoga ignores the basis of an only child that both grows and shrinks, and never wraps. */}
        <Column gap="xxs" style={{ flexGrow: 1, flexBasis: 130 }}>
          <AppText variant="subheading" numberOfLines={3}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="footnote" color="secondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </Column>
        {tag}
      </Row>
    </Row>
  );
}
