function formatClock(totalSec: number, minuteDigitCount: number): string {
  const hours = Math.floor(totalSec / 3600);
  const minutes = String(Math.floor(totalSec / 60) % 60);
  const seconds = String(Math.floor(totalSec) % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${seconds}`
    : `${minutes.padStart(minuteDigitCount, '0')}:${seconds}`;
}

/** A length, such as `2:40` or `1:12:05`. */
export function formatDuration(durationSec: number): string {
  return formatClock(durationSec, 1);
}

/** A position in the audio, such as `00:12` or `1:12:05`. */
export function formatTimestamp(positionMs: number): string {
  return formatClock(positionMs / 1000, 2);
}
