import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecorderPhase } from '../../../audio/recorder/recorder-state';
import { useRecorderState } from '../../../audio/use-recorder';
import { StatusBadge, type StatusTone } from '../../../components/StatusBadge';
import { useAnnouncement } from '../../../components/use-announcement';

const BADGES = {
  idle: { labelKey: 'status.idle', tone: 'neutral' },
  denied: { labelKey: 'status.idle', tone: 'neutral' },
  starting: { labelKey: 'status.starting', tone: 'neutral' },
  recording: { labelKey: 'status.recording', tone: 'danger' },
  paused: { labelKey: 'status.paused', tone: 'warning' },
  saving: { labelKey: 'status.saving', tone: 'active' },
  saved: { labelKey: 'saved.title', tone: 'success' },
} as const satisfies Record<RecorderPhase['status'], { labelKey: string; tone: StatusTone }>;

export function RecorderStatus(): ReactElement {
  const { t } = useTranslation('recorder');
  const { labelKey, tone } = BADGES[useRecorderState(state => state.phase.status)];
  // The RecordingBar stays mounted under the Recorder, and only one of them may speak.
  useAnnouncement(useIsFocused() ? t(labelKey) : null);

  return <StatusBadge label={t(labelKey)} tone={tone} />;
}
