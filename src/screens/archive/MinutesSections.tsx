import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, PersonChip, Pill, RowGroup, Section, Text } from '../../components';
import type { DraftEntry } from '../../lib/api/draftEntries';
import { useGetMemberName } from '../../lib/api/members';
import { spacing } from '../../theme';
import { Assignment } from '../review/Assignment';
import { KIND_STYLES } from '../review/entryRules';
import type { MinutesBlock, MinutesOutline } from './minutesOutline';

function EntryLine({ entry }: { entry: DraftEntry }) {
  const { t } = useTranslation();
  if (entry.kind === 'topic') return <Text color="textSecondary">{entry.text}</Text>;

  const { icon, tint } = KIND_STYLES[entry.kind];
  return (
    <View style={styles.entry}>
      <View style={styles.kind}>
        <Icon name={icon} tint={tint} size={15} />
        <Text variant="chip" tint={tint}>
          {t(`review.kind.${entry.kind}`)}
        </Text>
      </View>
      <Text>{entry.text}</Text>
      {entry.kind === 'actionItem' && <Assignment entry={entry} />}
    </View>
  );
}

function Block({ block, number }: { block: MinutesBlock; number: number }) {
  const { t } = useTranslation();
  const presenterName = useGetMemberName()(block.presenterId);
  return (
    <View style={styles.block}>
      <View style={styles.blockHeader}>
        <Text role="heading" aria-level={3} variant="title" style={styles.blockTitle}>
          {`${number}. ${block.title}`}
        </Text>
        {!block.isReached && <Pill label={t('archive.minutes.notReached')} />}
        {block.isReached && presenterName ? <Text variant="caption">{presenterName}</Text> : null}
      </View>
      {block.entries.map((entry) => (
        <EntryLine key={entry.id} entry={entry} />
      ))}
    </View>
  );
}

/** The summary, and the minutes by agenda item. */
export function MinutesSections({
  outline: { summaries, blocks },
}: {
  outline: MinutesOutline;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {summaries.length > 0 && (
        <Section title={t('review.section.summary')}>
          <Card>
            {summaries.map(({ id, text }) => (
              <Text key={id}>{text}</Text>
            ))}
          </Card>
        </Section>
      )}
      <Section title={t('archive.minutes.byAgendaItem')}>
        {blocks.length === 0 ? (
          <Text variant="secondary" color="textMuted">
            {t('archive.minutes.empty')}
          </Text>
        ) : (
          <RowGroup>
            {blocks.map((block, index) => (
              <Block key={block.key} block={block} number={index + 1} />
            ))}
          </RowGroup>
        )}
      </Section>
    </>
  );
}

export function AttendanceSection({
  outline: { presentIds, absentIds },
}: {
  outline: MinutesOutline;
}): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useGetMemberName();
  const totalCount = presentIds.length + absentIds.length;

  return (
    <Section
      title={t('archive.attendance.title')}
      detail={
        totalCount > 0
          ? t('archive.attendance.count', { presentCount: presentIds.length, totalCount })
          : undefined
      }
    >
      <Card>
        {totalCount === 0 && <Text variant="secondary">{t('archive.attendance.empty')}</Text>}
        {presentIds.length > 0 && (
          <View role="group" aria-label={t('archive.attendance.present')} style={styles.people}>
            {presentIds.map((memberId) => (
              <PersonChip
                key={memberId}
                name={getMemberName(memberId)}
                placeholder={t('archive.unknownMember')}
              />
            ))}
          </View>
        )}
        {absentIds.length > 0 && (
          <Text variant="secondary">
            {`${t('archive.attendance.absent')}: ${absentIds.map(getMemberName).join(', ')}`}
          </Text>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.md, padding: spacing.lg },
  blockHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  blockTitle: { flexGrow: 1, flexShrink: 1 },
  entry: { gap: spacing.xs },
  kind: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  people: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
