import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { RowContent, type RowContentProps, useRowStyles } from './RowContent';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** A control before the row's own press target, such as a Checkbox or a drag handle. */
  leadingControl?: ReactNode;
  /** A control after the row's own press target, such as an IconButton. */
  trailingControl?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  /** The accessible name of a pressable row; defaults to its text. */
  'aria-label'?: string;
}

/** A row of a RowGroup; a button with a chevron when it has `onPress`. */
export function ListRow({
  onPress,
  leadingControl,
  trailingControl,
  isDestructive,
  hasChevron = !trailingControl && !isDestructive,
  isDisabled,
  'aria-label': accessibleName,
  ...contentProps
}: ListRowProps): ReactElement {
  const rowStyles = useRowStyles();
  const content = <RowContent {...contentProps} isDestructive={isDestructive} />;
  const bodyStyle = [
    rowStyles.row,
    styles.body,
    Boolean(leadingControl) && styles.afterControl,
    Boolean(trailingControl) && styles.beforeControl,
  ];

  return (
    <View style={styles.container}>
      {leadingControl ? <View style={styles.leadingControl}>{leadingControl}</View> : null}
      {onPress ? (
        <Touchable
          aria-label={accessibleName}
          onPress={() => onPress()}
          isDisabled={isDisabled}
          style={bodyStyle}
          pressedStyle={rowStyles.pressed}
        >
          {content}
          {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {trailingControl ? <View style={styles.trailingControl}>{trailingControl}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1 },
  afterControl: { paddingLeft: spacing.xs },
  beforeControl: { paddingRight: spacing.xs },
  leadingControl: { paddingLeft: spacing.sm },
  trailingControl: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
});
