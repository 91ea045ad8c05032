import { getErrorCodeMessage } from '../../lib/api/errors';
import type { Recording } from '../../lib/api/recordings';
import { i18n } from '../../locales';

export const PROCESSING_STEPS = ['uploading', 'transcribing', 'drafting', 'ready'] as const;

export interface Progress {
  step: (typeof PROCESSING_STEPS)[number];
  status: 'current' | 'complete' | 'failed';
  detail: string;
  percent?: number;
}

function describePercent(step: Progress['step'], percent: number): Progress {
  return { step, status: 'current', percent, detail: i18n.t('recorder.processing.percent', { percent }) };
}

/** For audio that is on this phone. `percent` is null while nothing is being sent. */
export function describeUpload(percent: number | null, isOnline: boolean): Progress {
  if (percent !== null) return describePercent('uploading', percent);
  const detail = i18n.t(
    isOnline ? 'recorder.processing.waitingForServer' : 'recorder.processing.waitingForConnection',
  );
  return { step: 'uploading', status: 'current', detail };
}

/** `starterName` is undefined when the signed-in member started the recording. */
export function describeProcessing(recording: Recording, starterName: string | undefined): Progress {
  const { t } = i18n;
  const { state, error, hasSpeech } = recording;
  const current = (step: Progress['step'], detail: string): Progress => ({ step, status: 'current', detail });

  switch (state) {
    case 'local':
    case 'uploading':
    case 'discarded':
      if (recording.captureState !== 'stopped')
        return current('uploading', t('recorder.processing.stillRecording'));
      return current(
        'uploading',
        starterName
          ? t('recorder.processing.waitingForPhone', { name: starterName })
          : t('recorder.processing.waitingForOwnPhone'),
      );
    case 'uploaded':
      return current('transcribing', t('recorder.processing.queued'));
    case 'transcribing':
      return error
        ? current(state, t('recorder.processing.retrying'))
        : describePercent(state, recording.progressPercent);
    case 'drafting':
      return current(state, t(error ? 'recorder.processing.retrying' : 'recorder.processing.drafting'));
    case 'ready':
      return {
        step: state,
        status: 'complete',
        detail: t(hasSpeech === false ? 'recorder.processing.noSpeech' : 'recorder.processing.ready'),
      };
    case 'failed':
      return {
        step: hasSpeech === null ? 'transcribing' : 'drafting',
        status: 'failed',
        detail: t('recorder.processing.failedDetail', {
          cause: getErrorCodeMessage(error ?? 'processing_failed'),
        }),
      };
  }
}
