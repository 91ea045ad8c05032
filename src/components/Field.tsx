import { type ReactElement, type ReactNode, use } from 'react';
import { type TextStyle, View } from 'react-native';

import { createStyles, radius, sizes, spacing, TextScaleContext, typography, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Replaces the hint. */
  error?: string | null;
  hint?: string;
}

/** A label above a form control, and its error or hint below. */
export function Field({ label, error, hint, children }: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text variant="chip" color="textSecondary">
        {label}
      </Text>
      {children}
      {error ? (
        <View accessible role="alert" style={styles.error}>
          <Icon name="alert-circle" size={18} color="danger" />
          <Text variant="caption" color="danger" style={styles.fill}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

/** Returns the font and color of a TextInput. It has no line height, which misaligns iOS inputs. */
export function useInputTextStyle(): TextStyle {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = typography.body;
  return { fontFamily, fontSize: fontSize * use(TextScaleContext), color: colors.text };
}

export const useFieldStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.primary,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  readOnly: { borderColor: colors.border, backgroundColor: colors.inset },
  error: { flexDirection: 'row', gap: spacing.xs },
  fill: { flex: 1 },
}));
