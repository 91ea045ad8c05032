import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HighlightedText, Icon, IconButton, SectionHeader, Text, Touchable } from '../../components';
import { formatDuration } from '../../lib/dates';
import { createStyles, radius, spacing } from '../../theme';
import type { TranscriptLine } from './transcriptLines';

interface TranscriptRowProps {
  line: TranscriptLine;
  speakerName: string;
  itemTitle: string | undefined;
  searchText: string;
  isCurrent: boolean;
  onPress: () => void;
  onRenameSpeaker: (() => void) | undefined;
  onAddEntry: (() => void) | undefined;
}

export function TranscriptRow({
  line: { segment, startsTurn },
  speakerName,
  itemTitle,
  searchText,
  isCurrent,
  onPress,
  onRenameSpeaker,
  onAddEntry,
}: TranscriptRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = formatDuration(segment.startSec);
  const speakerLabel = (
    <Text variant="label" color="primary" style={styles.speakerName}>
      {speakerName}
    </Text>
  );

  return (
    <View style={styles.row}>
      {itemTitle ? <SectionHeader title={itemTitle} /> : null}
      <View style={[styles.card, isCurrent && styles.current]}>
        {startsTurn &&
          (onRenameSpeaker ? (
            <Touchable
              aria-label={t('archive.speaker.rename', { name: speakerName })}
              onPress={onRenameSpeaker}
              style={[styles.speaker, styles.speakerButton]}
            >
              {speakerLabel}
              <Icon name="pencil" size={12} color="textMuted" />
            </Touchable>
          ) : (
            <View style={[styles.speaker, styles.speakerText]}>{speakerLabel}</View>
          ))}
        <View style={styles.line}>
          <Touchable aria-current={isCurrent} onPress={onPress} style={styles.words}>
            <HighlightedText text={segment.text} query={searchText} />
            <Text variant="caption" color={isCurrent ? 'textSecondary' : 'textMuted'}>
              {time}
            </Text>
          </Touchable>
          {onAddEntry && (
            <IconButton
              icon="add-circle-outline"
              label={t('archive.transcript.addLine', { time })}
              onPress={onAddEntry}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  row: { paddingBottom: spacing.sm },
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  current: { borderColor: colors.primary, backgroundColor: tints.council.background },
  speaker: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  // The margins keep the 44-point target from making the card taller.
  speakerButton: {
    zIndex: 1,
    paddingVertical: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.lg,
  },
  speakerText: { marginTop: spacing.sm, marginBottom: -spacing.xs },
  speakerName: { flexShrink: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
