import { focusManager } from '@tanstack/react-query';

import { i18n } from '../../locales';
import type { Services, Unsubscribe } from '../services/types';
import type { ActiveRecording, Recorder } from './Recorder';

/** Returns the key in `recorder.alerts` of what needs the user's attention. Silence alone does not. */
function getAlertKey({ pauseReason, warnings }: ActiveRecording) {
  if (pauseReason) return pauseReason === 'user' ? undefined : pauseReason;
  return warnings.find((warning) => warning !== 'silence');
}

/** Notifies the user when the recording pauses or is about to end while the app is not in front. */
export function alertInBackground(
  { notifications, crashReporter }: Services,
  recorder: Recorder,
): Unsubscribe {
  let previousKey: string | undefined;
  return recorder.active.subscribe(() => {
    const active = recorder.active.getValue();
    const key = active ? getAlertKey(active) : undefined;
    if (active && key && key !== previousKey && !focusManager.isFocused()) {
      notifications
        .show({
          id: 'recorder',
          title: i18n.t(`recorder.alerts.${key}.title`),
          body: i18n.t(`recorder.alerts.${key}.message`),
          url: `councilbook://meetings/${active.meetingId}/recorder`,
        })
        .catch(crashReporter.reportError);
    }
    previousKey = key;
  });
}
