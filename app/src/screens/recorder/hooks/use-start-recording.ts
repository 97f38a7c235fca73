import { useEffectEvent, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecorder } from '../../../audio/use-recorder';
import { useFormatters } from '../../../i18n/use-formatters';
import { useAccount } from '../../../session/use-session';

export function useStartRecording(): () => Promise<void> {
  const { t } = useTranslation('recorder');
  const { formatDateTime } = useFormatters();
  const recorder = useRecorder();
  return () => recorder.start(t('defaultTitle', { dateTime: formatDateTime(Date.now()) }));
}

/** Starts with the account's defaults when the screen opens, unless a recording is running. */
export function useStartOnOpen(): void {
  const { user } = useAccount();
  const recorder = useRecorder();
  const startRecording = useStartRecording();

  const startWithDefaults = useEffectEvent(() => {
    recorder.reset({ mode: user.defaultMode, language: user.defaultLanguage });
    startRecording();
  });

  // A layout effect, so that the previous recording's state is never painted.
  useLayoutEffect(() => startWithDefaults(), []);
}
