import { formatTimestamp } from '@sayline/contracts';
import type { TFunction } from 'i18next';
import pLimit from 'p-limit';
import type { AppServices, Haptics } from '../../services/app-services';
import type { RecordingNotificationContent } from '../../services/recording-notification';
import type { Recorder } from './recorder';
import { isActivePhase, isNearCap, type ActivePhase, type RecorderState } from './recorder-state';

type Translate = TFunction<'recorder'>;

function getNotificationBody(state: RecorderState, phase: ActivePhase, t: Translate): string {
  if (phase.status === 'paused') {
    // The system shows only a running timer.
    const time = formatTimestamp(state.elapsedSec * 1000);
    return phase.reason === 'user' ? time : `${time} · ${t(`pauseReason.${phase.reason}.title`)}`;
  }
  return isNearCap(state) ? t('capWarning.title') : t('notification.body');
}

function getNotificationContent(
  state: RecorderState,
  phase: ActivePhase,
  t: Translate,
): RecordingNotificationContent {
  const toggleAction = phase.status === 'paused' ? 'resume' : 'pause';
  return {
    channelName: t('notification.channelName'),
    title: t(`status.${phase.status}`),
    body: getNotificationBody(state, phase, t),
    elapsedMs: state.elapsedSec * 1000,
    isTimerRunning: phase.status === 'recording',
    actions: [
      { action: toggleAction, label: t(toggleAction) },
      { action: 'stop', label: t('stop') },
    ],
  };
}

function getHapticFeedback(
  state: RecorderState,
  previous: RecorderState,
): Parameters<Haptics['trigger']>[0] | null {
  const { phase } = state;
  if (phase === previous.phase) {
    return isNearCap(state) && !isNearCap(previous) ? 'warning' : null;
  }
  switch (phase.status) {
    case 'recording':
      return 'impact';
    case 'paused':
      return phase.reason === 'user' ? 'selection' : 'warning';
    case 'saved':
      return phase.reason === 'user' || phase.reason === 'recovered' ? 'success' : 'warning';
    default:
      return null;
  }
}

function shouldKeepAwake({ mode, phase }: RecorderState): boolean {
  return mode === 'meeting' && isActivePhase(phase);
}

/** Makes the notification, haptics and screen lock follow `recorder`, with or without a screen. */
export function connectDeviceFeedback(
  recorder: Recorder,
  services: AppServices,
  t: Translate,
): void {
  const { haptics, keepAwake, recordingNotification } = services;
  // A `show` that finished after `hide` would leave the foreground service running.
  const enqueue = pLimit(1);

  recordingNotification.subscribe(action => recorder[action]());

  recorder.store.subscribe((state, previous) => {
    const { phase } = state;
    const feedback = getHapticFeedback(state, previous);
    if (feedback) {
      haptics.trigger(feedback);
    }
    if (shouldKeepAwake(state) !== shouldKeepAwake(previous)) {
      keepAwake.setEnabled(shouldKeepAwake(state));
    }
    if (isActivePhase(phase)) {
      if (phase !== previous.phase || isNearCap(state) !== isNearCap(previous)) {
        enqueue(() => recordingNotification.show(getNotificationContent(state, phase, t)));
      }
    } else if (isActivePhase(previous.phase)) {
      enqueue(() => recordingNotification.hide());
    }
  });
}
