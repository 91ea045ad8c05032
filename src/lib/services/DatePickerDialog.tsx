import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, Text, View } from 'react-native';

import { createStyles, opacity, radius, shadows, sizes, spacing, typography } from '../../theme';
import type { DatePickerProps } from './types';

/** Fits UIDatePicker's inline calendar, which is at least 320 points wide. */
const DIALOG_MAX_WIDTH = 360;

interface DatePickerDialogProps {
  mode: DatePickerProps['mode'];
  children: ReactNode;
  isDoneDisabled?: boolean;
  onDone(): void;
  onCancel(): void;
}

/** The modal around a picker that has no dialog of its own. */
export function DatePickerDialog({
  mode,
  children,
  isDoneDisabled = false,
  onDone,
  onCancel,
}: DatePickerDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(mode === 'date' ? 'common.field.chooseDate' : 'common.field.chooseTime');

  return (
    <Modal
      transparent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <View style={styles.dialog} onAccessibilityEscape={onCancel}>
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          {children}
          <View style={styles.buttons}>
            <DialogButton label={t('common.cancel')} onPress={onCancel} />
            <DialogButton label={t('common.done')} onPress={onDone} isPrimary isDisabled={isDoneDisabled} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

interface DialogButtonProps {
  label: string;
  isPrimary?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

function DialogButton({ label, isPrimary = false, isDisabled = false, onPress }: DialogButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isPrimary && styles.primaryButton,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Text style={[styles.buttonLabel, isPrimary && styles.primaryButtonLabel]}>{label}</Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.sm },
  dialog: {
    width: '100%',
    maxWidth: DIALOG_MAX_WIDTH,
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  title: { ...typography.header, color: colors.text },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: {
    flexGrow: 1,
    minWidth: '40%',
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: colors.inset,
  },
  primaryButton: { backgroundColor: colors.primary },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
  buttonLabel: { ...typography.title, color: colors.text },
  primaryButtonLabel: { color: colors.onPrimary },
}));
