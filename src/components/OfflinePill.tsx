import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius, shadows, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface OfflinePillProps {
  label: string;
  icon?: IconName;
  onPress?: () => void;
}

/** The connection status and the count of waiting changes. Its parent positions it. */
export function OfflinePill({
  label,
  icon = 'cloud-offline-outline',
  onPress,
}: OfflinePillProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(label);

  const pill = (
    <View style={styles.pill}>
      <Icon name={icon} size={16} color="onInverse" />
      <Text variant="chip" color="onInverse" maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
      {onPress && <Icon name="chevron-forward" size={14} color="onInverse" />}
    </View>
  );

  if (!onPress)
    return (
      <View role="status" style={styles.container}>
        {pill}
      </View>
    );
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.container}>
      {pill}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { alignSelf: 'center', justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
  label: { flexShrink: 1 },
}));
