import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow, Text } from '../../components';
import type { Hymn } from '../../lib/api/hymns';
import { formatUsage } from './labels';

interface HymnRowProps {
  hymn: Hymn;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function HymnRow({ hymn, ...rowProps }: HymnRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={
        <Text variant="title" tint="sacrament" align="center" style={styles.number}>
          {hymn.number ?? '–'}
        </Text>
      }
      title={hymn.title}
      subtitle={formatUsage('hymn', hymn)}
    />
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 40, fontVariant: ['tabular-nums'] },
});
