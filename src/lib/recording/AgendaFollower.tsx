import { focusManager } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';

import { type Agenda, AGENDA_POLL_INTERVAL_MS, useAgenda } from '../api/agenda';
import { hasEnded } from '../api/meetings';
import { fetchSnapshot, type Snapshot } from '../api/snapshots';
import type { UserSession } from '../session/userSession';
import { useUserSession } from '../session/UserSessionContext';
import type { Recorder } from './Recorder';
import { useStoreValue } from './ValueStore';

export function isOffRecord({ meeting, items }: Agenda): boolean {
  return items.some(({ id, offRecord }) => offRecord && id === meeting.currentItemId);
}

function applyAgenda(recorder: Recorder, agenda: Agenda) {
  if (hasEnded(agenda.meeting)) void recorder.stop();
  else if (isOffRecord(agenda)) void recorder.pause('offRecord');
}

/**
 * Queries do not poll in the background, and Android stops JavaScript timers there. The microphone's
 * samples keep arriving, so they drive the poll.
 */
function pollInBackground(session: UserSession, recorder: Recorder, meetingId: string) {
  const request = { path: { meeting_id: meetingId } };
  let snapshot: Snapshot<Agenda> | undefined;
  let nextPollTime = 0;

  async function pollAgenda() {
    nextPollTime = Infinity;
    try {
      // The server's agenda is current only once it has this phone's edits.
      await session.queue.flush();
      snapshot = await fetchSnapshot(session, 'GET /meetings/{meeting_id}/agenda', request, snapshot);
      if (snapshot.body && recorder.active.getValue()?.meetingId === meetingId)
        applyAgenda(recorder, snapshot.body);
    } finally {
      nextPollTime = Date.now() + AGENDA_POLL_INTERVAL_MS;
    }
  }

  return recorder.meter.subscribe(() => {
    // After a failure, such as no connection, the next poll tries again.
    if (!focusManager.isFocused() && Date.now() >= nextPollTime) pollAgenda().catch(() => undefined);
  });
}

function ActiveAgendaFollower({ recorder, meetingId }: { recorder: Recorder; meetingId: string }) {
  const session = useUserSession();
  const agenda = useAgenda(meetingId, { isPolling: true }).data;
  const pauseReason = useStoreValue(recorder.active)?.pauseReason;

  useEffect(() => {
    if (agenda) applyAgenda(recorder, agenda);
  }, [recorder, agenda, pauseReason]);

  useEffect(() => pollInBackground(session, recorder, meetingId), [session, recorder, meetingId]);

  return null;
}

/** Pauses the recorder for an item that is off the record, and stops it when the meeting ends. */
export function AgendaFollower({ recorder }: { recorder: Recorder }): ReactElement | null {
  const active = useStoreValue(recorder.active);
  return active && <ActiveAgendaFollower recorder={recorder} meetingId={active.meetingId} />;
}
