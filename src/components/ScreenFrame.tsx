import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../theme';
import { KeyboardSafeView } from './KeyboardSafeView';
import { layoutStyles } from './layoutStyles';
import { SnackbarHeightContext } from './SnackbarProvider';

const FLOATING_BUTTON_CLEARANCE = 88;

export interface ScreenFrameProps {
  /** Pinned above the scrolling content, such as a search field or filters. */
  toolbar?: ReactNode;
  /** Pinned below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
}

/** Returns the bottom padding that lets content scroll clear of the floating button and the snackbar. */
export function useContentBottomPadding({ footer, floatingButton }: ScreenFrameProps): number {
  const snackbarHeight = use(SnackbarHeightContext);
  return (floatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.xl) + (footer ? 0 : snackbarHeight);
}

/** The non-scrolling page behind Screen and ListScreen, for a screen that brings its own scroll view. */
export function ScreenFrame({
  toolbar,
  footer,
  floatingButton,
  children,
}: ScreenFrameProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const snackbarHeight = use(SnackbarHeightContext);
  const bottomInset = use(BottomTabBarHeightContext) ? 0 : insets.bottom;

  return (
    <View style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <KeyboardSafeView>
        {toolbar ? <View style={[layoutStyles.column, styles.toolbar]}>{toolbar}</View> : null}
        <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>
          {children}
          {floatingButton ? (
            <View style={[styles.floatingButton, { bottom: spacing.lg + (footer ? 0 : snackbarHeight) }]}>
              {floatingButton}
            </View>
          ) : null}
        </View>
        {footer ? (
          <View style={[styles.footerBar, { paddingBottom: bottomInset + snackbarHeight }]}>
            <View style={[layoutStyles.column, styles.footer]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardSafeView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  body: { flex: 1 },
  floatingButton: { position: 'absolute', right: spacing.lg },
  footerBar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
