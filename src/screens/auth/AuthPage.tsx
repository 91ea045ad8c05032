import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { KeyboardSafeView, Logo, Text } from '../../components';
import { createStyles, radius, spacing } from '../../theme';

interface AuthPageProps {
  title: string;
  message?: string;
  children: ReactNode;
}

/** A white card on navy, for the screens that precede the tabs. */
export function AuthPage({ title, message, children }: AuthPageProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardSafeView>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.card}>
            <View style={styles.heading}>
              <Logo size={64} />
              <Text role="heading" variant="heading" align="center">
                {title}
              </Text>
              {message ? (
                <Text color="textSecondary" align="center">
                  {message}
                </Text>
              ) : null}
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardSafeView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.navy },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  card: {
    width: '100%',
    maxWidth: 420,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  heading: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
}));
