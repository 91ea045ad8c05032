import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components';
import { INVITE_CODE_LENGTH } from '../../lib/api/invites';
import { createStyles, radius } from '../../theme';

interface CodeCellsProps {
  code: string;
  /** Highlights the cell that takes the next character. */
  isFocused?: boolean;
  hasError?: boolean;
}

/** Draws an invite code, one character a cell. The caller provides its accessible text. */
export function CodeCells({ code, isFocused = false, hasError = false }: CodeCellsProps): ReactElement {
  const styles = useStyles();
  const focusedIndex = isFocused ? Math.min(code.length, INVITE_CODE_LENGTH - 1) : null;

  return (
    <View aria-hidden style={styles.cells}>
      {Array.from({ length: INVITE_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.cell, index === focusedIndex && styles.focused, hasError && styles.invalid]}
        >
          <Text variant="display" maxFontSizeMultiplier={1.1}>
            {code[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: 6 },
  cell: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
