import { type ComponentRef, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { Button, QueryPlaceholder, Screen, Section, StaleNotice } from '../../components';
import { type Agenda, type AgendaItem, useAgenda } from '../../lib/api/agenda';
import { useCurrentMember } from '../../lib/api/me';
import { isPlanned } from '../../lib/api/meetings';
import type { QueryState } from '../../lib/api/queryState';
import { SeriesActionsSection } from '../actions/SeriesActionsSection';
import { useMeetingSeries } from '../meetings/useMeetingSeries';
import { RecordingPanel } from '../recorder/RecordingPanel';
import { SacramentProgramme } from '../sacrament/SacramentProgramme';
import { WardBusiness } from '../sacrament/WardBusiness';
import { MeetingAudience } from '../settings/MeetingAudience';
import { AgendaItemList } from './AgendaItemList';
import { AgendaItemSheet } from './AgendaItemSheet';
import { AgendaMenu } from './AgendaMenu';
import { Attendance } from './Attendance';
import { EndMeetingSheet } from './EndMeetingSheet';
import { ItemDetailsSheet } from './ItemDetailsSheet';
import { LivePanel } from './LivePanel';
import { type Mark, MarkButtons, MarkList, useMarks } from './Marks';
import { MarkSheet } from './MarkSheet';
import { PlanningFooter } from './PlanningFooter';
import { StatusNotice } from './StatusNotice';
import { SummaryCard } from './SummaryCard';
import { useItemControls } from './useItemControls';

type OpenSheet =
  | { type: 'item'; item?: AgendaItem; isNotesOnly?: boolean }
  | { type: 'details'; item: AgendaItem }
  | { type: 'mark'; mark: Mark }
  | { type: 'end' };

export function AgendaContent({ meetingId }: { meetingId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useAgenda(meetingId, { isPolling: true });
  if (query.data) return <LoadedAgenda agenda={query.data} query={query} />;
  return (
    <Screen>
      <QueryPlaceholder query={query} noAccessMessage={t('agenda.noAccess')} />
    </Screen>
  );
}

function LoadedAgenda({ agenda, query }: { agenda: Agenda; query: QueryState<Agenda> }) {
  const { t } = useTranslation();
  const { isLeader } = useCurrentMember();
  const { meeting } = agenda;
  const series = useMeetingSeries(meeting);
  const controls = useItemControls(agenda);
  const marks = useMarks(meeting);
  const scrollRef = useAnimatedRef<ComponentRef<typeof ScrollView>>();
  // Sheets open from here, so that a polled change of status or item never unmounts one.
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const isLive = meeting.status === 'live';
  const isSacrament = series?.type === 'sacrament';
  const showsProgramme = isSacrament && !isLive;
  const currentMarks = marks.filter(({ agendaItemId }) => agendaItemId === meeting.currentItemId);
  const earlierMarks = marks.filter((mark) => !currentMarks.includes(mark));

  const closeSheet = () => setSheet(null);
  const openNewItem = () => setSheet({ type: 'item' });
  const openEndSheet = () => setSheet({ type: 'end' });
  const openMark = (mark: Mark) => setSheet({ type: 'mark', mark });

  useEffect(() => {
    if (isLive) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isLive, scrollRef]);

  function renderFooter() {
    if (isLive) return isSacrament ? null : <MarkButtons agenda={agenda} />;
    if (!isPlanned(meeting) || (showsProgramme && !isLeader)) return null;
    return <PlanningFooter agenda={agenda} onAddItem={showsProgramme ? undefined : openNewItem} />;
  }

  return (
    <Screen scrollRef={scrollRef} onRefresh={query.refetch} footer={renderFooter()}>
      <StaleNotice query={query} />
      <StatusNotice meeting={meeting} />
      {isLive ? (
        <>
          <RecordingPanel meetingId={meeting.id} />
          <LivePanel
            agenda={agenda}
            controls={controls}
            onEditNotes={(item) => setSheet({ type: 'item', item, isNotesOnly: true })}
            onEnd={openEndSheet}
          />
          {isSacrament && <WardBusiness meetingId={meeting.id} isHiddenWhenEmpty />}
          <MarkList agenda={agenda} marks={currentMarks} onOpenMark={openMark} />
        </>
      ) : (
        <SummaryCard agenda={agenda} />
      )}
      {showsProgramme ? (
        <SacramentProgramme meetingId={meeting.id} />
      ) : (
        <Section
          title={t('agenda.title')}
          action={isLive ? { label: t('agenda.addItem'), icon: 'add', onPress: openNewItem } : undefined}
        >
          <AgendaItemList
            agenda={agenda}
            controls={controls}
            scrollRef={scrollRef}
            onOpenItem={(item) => setSheet({ type: controls.canEdit(item) ? 'item' : 'details', item })}
          />
        </Section>
      )}
      {isLive && earlierMarks.length > 0 && (
        <Section title={t('agenda.marks.earlier')}>
          <MarkList agenda={agenda} marks={earlierMarks} onOpenMark={openMark} />
        </Section>
      )}
      {meeting.startedAt && <Attendance agenda={agenda} />}
      {!isSacrament && (isPlanned(meeting) || isLive) && <SeriesActionsSection seriesId={meeting.seriesId} />}
      <MeetingAudience seriesId={meeting.seriesId} />
      {isLive && isLeader && (
        <Button
          label={t('agenda.end')}
          icon="stop-circle-outline"
          variant="secondary"
          onPress={openEndSheet}
        />
      )}

      <AgendaMenu agenda={agenda} onEnd={openEndSheet} />
      {sheet?.type === 'item' && (
        <AgendaItemSheet
          agenda={agenda}
          item={sheet.item}
          isNotesOnly={sheet.isNotesOnly}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'details' && (
        <ItemDetailsSheet
          item={sheet.item}
          reason={t(
            meeting.status === 'approved' || meeting.status === 'cancelled'
              ? `agenda.notice.${meeting.status}`
              : 'agenda.item.readOnly',
          )}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'mark' && (
        <MarkSheet mark={sheet.mark} seriesMemberIds={series?.memberIds} onClose={closeSheet} />
      )}
      {sheet?.type === 'end' && <EndMeetingSheet agenda={agenda} onClose={closeSheet} />}
    </Screen>
  );
}
