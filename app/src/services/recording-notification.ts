import type { Unsubscribe } from './unsubscribe';

export type RecordingAction = 'pause' | 'resume' | 'stop';

export interface RecordingNotificationContent {
  channelName: string;
  title: string;
  body: string;
  elapsedMs: number;
  /** When true, the system counts up from `elapsedMs` without further updates. */
  isTimerRunning: boolean;
  actions: { action: RecordingAction; label: string }[];
}

/** Keeps the process and the microphone alive in the background. */
export interface RecordingNotification {
  /** Starts or updates the notification. The first call needs the app in the foreground. */
  show(content: RecordingNotificationContent): Promise<void>;
  hide(): Promise<void>;
  subscribe(listener: (action: RecordingAction) => void): Unsubscribe;
}
