import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, spacing } from '../theme';
import { DiscardDialog } from './DiscardDialog';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useSheetMotion } from './useSheetMotion';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Pinned below the body, and above the keyboard. */
  footer?: ReactNode;
  /** Asks for confirmation before calling `onClose`. */
  hasUnsavedChanges?: boolean;
  /** When false, the sheet has full height and its body holds its own list. */
  isScrollable?: boolean;
}

/** A bottom sheet, open while it is mounted. */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  hasUnsavedChanges = false,
  isScrollable = true,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  function discardChanges() {
    setIsConfirmingDiscard(false);
    onClose();
  }

  const { animatedStyle, dragHandlers } = useSheetMotion(requestClose);

  return (
    <Overlay label={title} onRequestClose={requestClose}>
      <View style={[styles.container, { paddingTop: insets.top + spacing.xl }]}>
        <Animated.View
          style={[layoutStyles.column, styles.sheet, !isScrollable && styles.fill, animatedStyle]}
        >
          <View {...dragHandlers} style={styles.header}>
            <View style={styles.handle} />
            <View style={styles.titleBar}>
              <Text
                role="heading"
                variant="header"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
                style={styles.fill}
              >
                {title}
              </Text>
              <IconButton
                icon="close"
                size={24}
                color="textSecondary"
                label={t('common.close')}
                onPress={requestClose}
              />
            </View>
          </View>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, styles.listBody]}>{children}</View>
          )}
          <View style={[Boolean(footer) && styles.footerBar, { paddingBottom: insets.bottom }]}>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </Animated.View>
      </View>
      {isConfirmingDiscard && (
        <DiscardDialog onConfirm={discardChanges} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  fill: { flex: 1 },
  header: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  body: { gap: spacing.lg, padding: spacing.lg },
  listBody: { flex: 1, paddingBottom: 0 },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
