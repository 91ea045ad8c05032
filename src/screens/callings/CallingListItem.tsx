import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, ListRow, RowGroupItem, SectionHeader } from '../../components';
import { isCurrent } from '../../lib/callings/steps';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';
import { CallingRow, VacancyRow } from './CallingRow';
import type { ListItem, Row } from './listSections';

function HistoryRow({ row: { type, callings } }: { row: Extract<Row, { callings: unknown }> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [{ id, memberName, unit, position }] = callings;
  const current = callings.filter(isCurrent);
  const count = callings.length - current.length;
  const subtitle = [
    current.map((calling) => (type === 'person' ? calling.position : calling.memberName)).join(', '),
    count > 0 && t(current.length > 0 ? 'callings.list.otherCount' : 'callings.list.callingCount', { count }),
  ]
    .filter(Boolean)
    .join('\n');

  return type === 'person' ? (
    <ListRow
      leading={<Avatar name={memberName} />}
      title={memberName}
      subtitle={subtitle}
      onPress={() => navigation.navigate('CallingPerson', { callingId: id })}
    />
  ) : (
    <ListRow
      title={position}
      subtitle={subtitle}
      onPress={() => navigation.navigate('CallingPosition', { unit, position })}
    />
  );
}

export function CallingListItem({ item }: { item: ListItem }): ReactElement {
  if (item.type === 'header') {
    return (
      <View style={!item.isFirst && styles.laterHeader}>
        <SectionHeader title={item.title} />
      </View>
    );
  }
  return (
    <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
      {item.type === 'calling' && <CallingRow calling={item.calling} />}
      {item.type === 'vacancy' && <VacancyRow entry={item.entry} />}
      {'callings' in item && <HistoryRow row={item} />}
    </RowGroupItem>
  );
}

const styles = StyleSheet.create({
  laterHeader: { paddingTop: spacing.lg },
});
