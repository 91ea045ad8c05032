import { focusManager } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { useUserSession } from '../session/UserSessionContext';
import { AgendaFollower } from './AgendaFollower';
import { alertInBackground } from './alertInBackground';
import { LocalRecordingStore } from './LocalRecordingStore';
import { Recorder } from './Recorder';
import { Uploader } from './Uploader';

interface RecordingControllers {
  store: LocalRecordingStore;
  recorder: Recorder;
  uploader: Uploader;
}

const RecordingContext = createContext<RecordingControllers | null>(null);

/** Sits above the navigator, so that recording and uploading continue on every screen. */
export function RecorderProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const session = useUserSession();
  const [controllers] = useState(() => {
    const store = new LocalRecordingStore(services, session.accountId);
    return {
      store,
      recorder: new Recorder(services, session, store),
      uploader: new Uploader(services, session, store),
    };
  });

  useEffect(() => {
    const { store, recorder, uploader } = controllers;
    const unsubscribers = [
      uploader.start(),
      alertInBackground(services, recorder),
      // Storage can be unreadable at launch, such as before the phone's first unlock.
      focusManager.subscribe((isFocused) => isFocused && void store.load()),
    ];
    void store.load().then(() => recorder.reportRecoveredRecordings());
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      // The audio stays on the phone until the same account signs in again.
      void recorder.stop();
    };
  }, [controllers, services]);

  return (
    <RecordingContext value={controllers}>
      {children}
      <AgendaFollower recorder={controllers.recorder} />
    </RecordingContext>
  );
}

export function useRecordingControllers(): RecordingControllers {
  const controllers = use(RecordingContext);
  if (!controllers) throw new Error('useRecordingControllers requires a RecorderProvider ancestor');
  return controllers;
}
