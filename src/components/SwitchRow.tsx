import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { useTheme } from '../theme';
import { RowContent, type RowContentProps, useRowStyles } from './RowContent';

interface SwitchRowProps extends Pick<RowContentProps, 'subtitle' | 'icon' | 'tint'> {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A row with the platform's switch. */
export function SwitchRow({ value, onChange, isDisabled, ...contentProps }: SwitchRowProps): ReactElement {
  const styles = useRowStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <RowContent {...contentProps} />
      <Switch
        accessible
        accessibilityLabel={contentProps.title}
        accessibilityState={{ checked: value }}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        hitSlop={12}
        trackColor={{ false: colors.outline, true: colors.checkbox }}
        thumbColor={colors.switchThumb}
      />
    </View>
  );
}
