import type { Mutation } from '../lib/api/endpoints';
import { LocalRecordingStore } from '../lib/recording/LocalRecordingStore';
import { Recorder } from '../lib/recording/Recorder';
import type { Services } from '../lib/services/types';
import type { UserSession } from '../lib/session/userSession';

export const MEETING = { id: 'meeting-1', title: 'Ward Council' };

/** A Recorder outside React, whose queued mutations are collected and never sent. */
export function createRecorder(services: Services) {
  const mutations: Mutation[] = [];
  const session = {
    api: { getServerTime: () => Date.now() },
    queue: { enqueue: (mutation: Mutation) => mutations.push(mutation) },
  } as unknown as UserSession;
  const store = new LocalRecordingStore(services, 'account-1');
  return { store, mutations, recorder: new Recorder(services, session, store) };
}
