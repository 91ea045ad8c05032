import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { NewDraftEntry } from '../../src/lib/api/draftEntries';
import { createApi, type Ward } from './devApi';

/** Runs a council meeting without a recording, with `marks`, and returns its id once it is in review. */
export async function createMeetingInReview(
  ward: Ward,
  marks: Omit<NewDraftEntry, 'meetingId'>[],
  notes = '',
) {
  const api = createApi(ward.people.bishop);
  const [meetingId, agendaItemId] = [randomUUID(), randomUUID()];
  const path = { meeting_id: meetingId };
  const occurredAt = new Date().toISOString();
  await api.call('POST /meetings', {
    body: { id: meetingId, seriesId: ward.seriesIds.council, title: 'Ward Council', startsAt: occurredAt },
  });
  if (marks.length > 0 || notes) {
    await api.call('POST /agenda-items', {
      body: { id: agendaItemId, meetingId, title: 'Ward dinner', notes },
    });
  }
  await api.call('POST /meetings/{meeting_id}/start', { path, body: { occurredAt } });
  for (const mark of marks) {
    await api.call('POST /draft-entries', {
      body: { id: randomUUID(), meetingId, agendaItemId, markedAt: occurredAt, ...mark },
    });
  }
  await api.call('POST /meetings/{meeting_id}/end', { path, body: { occurredAt } });
  return meetingId;
}

/** Returns the id of the sample ward's latest council meeting that has `status`. */
export async function findSampleMeeting(ward: Ward, status: 'review' | 'approved') {
  const { items } = await createApi(ward.people.bishop).call('GET /meetings', {
    query: { period: 'past', seriesId: ward.seriesIds.council },
  });
  return items.find((meeting) => meeting.status === status)!.id;
}

/** `name` is the entry's kind and text, such as 'Decision: Serve chili'. */
export function getEntryCard(page: Page, name: string | RegExp) {
  return page.getByRole('group', { name });
}

export async function approveMinutes(page: Page) {
  await page.getByRole('button', { name: 'Approve minutes' }).click();
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
}
