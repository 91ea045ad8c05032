import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius, shadows, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_FONT_SCALE = 1.5;

interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  count?: number;
}

interface SegmentedControlProps<Value extends string> {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The accessible name of the group. */
  label?: string;
}

/** Tabs for two to four exclusive views; they wrap when their labels do not fit. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  label,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.count === undefined ? option.label : `${option.label} ${option.count}`}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                style={styles.label}
              >
                {option.label}
              </Text>
              {option.count !== undefined && (
                <Text
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                  variant="chip"
                  color={isSelected ? 'text' : 'textMuted'}
                >
                  {option.count}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  target: { flexGrow: 1, maxWidth: '100%', padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.button - 3,
  },
  selected: { backgroundColor: colors.raised, boxShadow: shadows.raised },
  label: { flexShrink: 1 },
}));
