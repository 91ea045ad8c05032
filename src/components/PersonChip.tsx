import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PersonChipProps {
  name: string | null | undefined;
  /** Shown when there is no name; defaults to "Unassigned". */
  placeholder?: string;
  onPress?: () => void;
  'aria-label'?: string;
}

/** A person's name, or a dashed placeholder when nobody is assigned. */
export function PersonChip({
  name,
  placeholder,
  onPress,
  'aria-label': accessibleName,
}: PersonChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = name || (placeholder ?? t('common.unassigned'));
  const tint = name ? 'person' : 'neutral';
  const chip = (
    <View style={[styles.chip, name ? styles.assigned : styles.unassigned]}>
      <Icon name={name ? 'person-outline' : 'person-add-outline'} size={14} tint={tint} />
      <Text variant="chip" tint={tint} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );

  if (!onPress) return <View style={styles.container}>{chip}</View>;
  return (
    <Touchable aria-label={accessibleName ?? label} onPress={() => onPress()} style={styles.container}>
      {chip}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  container: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
  assigned: { borderColor: tints.person.background, backgroundColor: tints.person.background },
  unassigned: { borderColor: colors.outline, borderStyle: 'dashed' },
  label: { flexShrink: 1 },
}));
