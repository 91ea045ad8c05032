import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroupItem } from './RowGroupItem';

interface RowGroupProps {
  children: ReactNode;
  role?: 'radiogroup' | 'group';
  'aria-label'?: string;
}

/** A card with a divider between its direct children. */
export function RowGroup({ children, ...accessibilityProps }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View {...accessibilityProps}>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}
