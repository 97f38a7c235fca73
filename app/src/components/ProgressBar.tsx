import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  label: string;
  tone?: 'primary' | 'warning';
}

export function ProgressBar({ fraction, label, tone = 'primary' }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 overflow-hidden rounded-full bg-input-background"
    >
      <View
        className={`h-full rounded-full ${tone === 'warning' ? 'bg-meter-warning' : 'bg-primary'}`}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
