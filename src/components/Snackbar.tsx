import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, shadows, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_FONT_SCALE = 1.5;

interface SnackbarProps {
  text: string;
  onUndo?: () => void;
  onDismiss: () => void;
}

/** The bar that SnackbarProvider shows. */
export function Snackbar({ text, onUndo, onDismiss }: SnackbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.bar}>
      <Text
        role="alert"
        variant="secondary"
        color="onInverse"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
      {onUndo && (
        <Touchable aria-label={t('common.undo')} onPress={onUndo} style={styles.undoButton}>
          <Text variant="label" color="inverseAccent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('common.undo')}
          </Text>
        </Touchable>
      )}
      <IconButton icon="close" size={20} color="onInverse" label={t('common.dismiss')} onPress={onDismiss} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  undoButton: { justifyContent: 'center', paddingHorizontal: spacing.sm },
}));
