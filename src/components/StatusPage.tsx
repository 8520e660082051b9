import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { createStyles } from '../theme/createStyles';

/** A full page shown in place of the navigator, which would otherwise hide the splash screen. */
export function StatusPage({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { systemActions } = useServices();
  useEffect(() => systemActions.hideSplashScreen(), [systemActions]);
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
}));
