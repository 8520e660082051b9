import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';

const MARKERS = {
  done: { name: 'check-circle', color: 'green' },
  current: { name: 'record-circle-outline', color: 'primary' },
  failed: { name: 'close-circle', color: 'red' },
  upcoming: { name: 'circle-outline', color: 'secondary' },
} as const;

export interface TimelineStep {
  title: string;
  status: keyof typeof MARKERS;
  date?: string;
  description?: string;
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactElement {
  const styles = useStyles();
  return (
    <Column role="list" gap="none" padding="md" style={styles.panel}>
      {steps.map(({ title, status, date, description }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={index} role="listitem" align="stretch">
            <Column align="center" gap="none">
              <Icon {...MARKERS[status]} />
              {!isLast && <View style={styles.connector} />}
            </Column>
            <Column flex gap="xxs" style={!isLast && styles.spaced}>
              <Row align="baseline">
                <AppText variant="label" color={status === 'upcoming' ? 'secondary' : 'text'} flex>
                  {title}
                </AppText>
                {!!date && (
                  <AppText variant="caption" color="secondary">
                    {date}
                  </AppText>
                )}
              </Row>
              {!!description && (
                <AppText variant="footnote" color="secondary">
                  {description}
                </AppText>
              )}
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  panel: { borderRadius: radii.control, backgroundColor: colors.tint },
  // iOS draws a dotted border only when all four sides have one.
  connector: {
    flex: 1,
    borderWidth: 1,
    borderStyle: 'dotted',
    borderColor: colors.secondary,
    opacity: 0.6,
  },
  spaced: { paddingBottom: spacing.md },
}));
