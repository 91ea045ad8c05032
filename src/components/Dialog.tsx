import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, shadows, spacing, type TintName } from '../theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  message?: string;
  icon?: IconName;
  tint?: TintName;
  onClose: () => void;
  children?: ReactNode;
  /** Buttons, stacked below the body. */
  footer: ReactNode;
}

/** A centered dialog, open while it is mounted. Over a Sheet, render it inside that Sheet. */
export function Dialog({ title, message, icon, tint, onClose, children, footer }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={title} onRequestClose={onClose}>
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View style={styles.dialog}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.body}
          >
            {icon && <IconCircle icon={icon} tint={tint} size={44} />}
            <Text role="heading" variant="header">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  body: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
}));
