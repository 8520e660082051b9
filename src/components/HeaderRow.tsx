import type { ReactElement, ReactNode } from 'react';
import { sizes } from '../theme/metrics';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { Column } from './Column';
import { Row } from './Row';

export interface HeaderRowProps {
  title?: string;
  subtitle?: ReactNode;
  /** An avatar or logo before the title. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** A large title and no back button. */
  isTabRoot?: boolean;
  backIcon?: 'arrow-left' | 'close';
  onBack?: () => void;
}

export function HeaderRow({
  title,
  subtitle,
  leading,
  actions,
  isTabRoot,
  backIcon,
  onBack,
  isOnGradient,
}: HeaderRowProps & { isOnGradient?: boolean }): ReactElement {
  return (
    <Row gap="md" style={{ minHeight: sizes.touchTarget }}>
      {!isTabRoot && (
        <BackButton
          variant={isOnGradient ? 'onGradient' : 'outlined'}
          icon={backIcon}
          onPress={onBack}
        />
      )}
      {leading}
      <Column flex gap="none">
        {!!title && (
          <AppText
            role="heading"
            variant={isTabRoot ? 'title' : 'heading'}
            color={isOnGradient ? 'onPrimary' : 'text'}
            numberOfLines={2}
          >
            {title}
          </AppText>
        )}
        {typeof subtitle === 'string' ? (
          <AppText
            variant="caption"
            color={isOnGradient ? 'onPrimary' : 'secondary'}
            numberOfLines={2}
          >
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </Column>
      {actions && <Row gap="xs">{actions}</Row>}
    </Row>
  );
}
