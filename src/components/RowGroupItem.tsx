import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '../theme';

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a RowGroup card, for drawing grouped rows in a virtualized list. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
