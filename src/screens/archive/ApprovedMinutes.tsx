import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Pill, PrintSheet, Screen, StaleNotice, Text } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { useGetMemberName } from '../../lib/api/members';
import { useRecordings } from '../../lib/api/recordings';
import { useTranscripts } from '../../lib/api/transcripts';
import { DATE_FORMAT, formatInstant, toZonedTime } from '../../lib/dates';
import { MeetingActionsSection } from '../actions/MeetingActionsSection';
import { useMeetingSeries } from '../meetings/useMeetingSeries';
import { RecordingList } from '../recorder/RecordingList';
import { WardBusiness } from '../sacrament/WardBusiness';
import { MeetingAudience } from '../settings/MeetingAudience';
import { AnalysisSection } from './AnalysisSection';
import { MeetingHeading } from './MeetingHeading';
import { buildOutline } from './minutesOutline';
import type { MinutesProps } from './minutesProps';
import { AttendanceSection, MinutesSections } from './MinutesSections';
import { renderMinutesHtml } from './renderMinutesHtml';
import { ReopenButton } from './ReopenButton';
import { TranscriptSection } from './TranscriptSection';

/** Meeting detail: the read-only record of an approved meeting. */
export function ApprovedMinutes({ agenda, entries, query, onRefresh }: MinutesProps): ReactElement {
  const { t } = useTranslation();
  const { isAdmin, organization, timeZone } = useCurrentMember();
  const getMemberName = useGetMemberName();
  const { meeting } = agenda;
  const isSacrament = useMeetingSeries(meeting)?.type === 'sacrament';
  const recordings = useRecordings(meeting.id).data;
  const transcriptQuery = useTranscripts(meeting.id);
  const [isPrinting, setIsPrinting] = useState(false);
  const outline = buildOutline(agenda, entries, isSacrament);

  function describeEvent(key: 'approvedBy' | 'reopenedBy', memberId: string | null, instant: string | null) {
    const name = getMemberName(memberId) ?? t('archive.unknownMember');
    return instant && t(`archive.${key}`, { name, date: formatInstant(instant, timeZone, 'date') });
  }

  const approvalText = [
    describeEvent('approvedBy', meeting.approvedBy, meeting.approvedAt),
    describeEvent('reopenedBy', meeting.reopenedBy, meeting.reopenedAt),
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <Screen onRefresh={onRefresh}>
      <StaleNotice query={query} />
      <MeetingHeading
        meeting={meeting}
        status={<Pill label={t('archive.approved')} tint="success" icon="lock-closed-outline" />}
      >
        <Text variant="caption">{`${approvalText} ${t('archive.readOnly')}`}</Text>
        <Button
          label={t('archive.print.button')}
          icon="share-outline"
          variant="secondary"
          size="compact"
          onPress={() => setIsPrinting(true)}
        />
      </MeetingHeading>
      <MinutesSections outline={outline} />
      {isSacrament && <WardBusiness meetingId={meeting.id} isHiddenWhenEmpty />}
      <MeetingActionsSection meetingId={meeting.id} />
      <AttendanceSection outline={outline} />
      <AnalysisSection agenda={agenda} entries={entries} />
      {Boolean(recordings?.length) && (
        <>
          <TranscriptSection meetingId={meeting.id} query={transcriptQuery} isRecorded />
          <RecordingList meetingId={meeting.id} />
        </>
      )}
      <MeetingAudience seriesId={meeting.seriesId} />
      {isAdmin && <ReopenButton meetingId={meeting.id} />}
      {isPrinting && (
        <PrintSheet
          title={t('archive.print.title')}
          fileName={t('archive.print.fileName', {
            title: meeting.title,
            date: toZonedTime(meeting.startsAt, timeZone).format(DATE_FORMAT),
          })}
          renderHtml={() =>
            renderMinutesHtml({ meeting, outline, organization, approvalText, getMemberName })
          }
          onClose={() => setIsPrinting(false)}
        >
          <Notice icon="eye-outline" message={t('archive.print.notice')} />
        </PrintSheet>
      )}
    </Screen>
  );
}
