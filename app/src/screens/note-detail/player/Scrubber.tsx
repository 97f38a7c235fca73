import { formatTimestamp } from '@sayline/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPositionMs } from '../../../audio/player/player-state';
import { usePlayerState } from '../../../audio/player/PlayerProvider';
import { Text } from '../../../components/Text';
import type { LocalNote } from '../../../database/types';
import { useFormatters } from '../../../i18n/use-formatters';
import { ScrubberTrack } from './ScrubberTrack';
import { useSkip } from './use-skip';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  note: LocalNote;
  isCompact: boolean;
}

/** The waveform with its time labels. It re-renders once per second; the track does not. */
export function Scrubber({ note, isCompact }: ScrubberProps): ReactElement {
  const { t } = useTranslation('note');
  const { formatSpokenDuration } = useFormatters();
  const skipPlayback = useSkip(note);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const playerSec = usePlayerState(state => Math.floor(getPositionMs(state, note.id) / 1000));
  const positionSec = draggedSec ?? playerSec;
  const { id, durationSec, peaks, bookmarks } = note;

  const slider = (
    <View
      accessible
      role="slider"
      aria-label={t('player.position')}
      aria-valuemin={0}
      aria-valuemax={Math.max(durationSec, positionSec)}
      aria-valuenow={positionSec}
      aria-valuetext={t('player.positionValue', {
        position: formatSpokenDuration(positionSec * 1000),
        duration: formatSpokenDuration(durationSec * 1000),
      })}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={event =>
        skipPlayback(event.nativeEvent.actionName === 'increment' ? 'forward' : 'back')
      }
      className={isCompact ? 'flex-1' : undefined}
    >
      <ScrubberTrack
        noteId={id}
        durationMs={durationSec * 1000}
        peaks={peaks}
        bookmarks={bookmarks}
        waveformHeight={isCompact ? 24 : 32}
        onDrag={setDraggedSec}
      />
    </View>
  );
  const elapsedLabel = (
    <Text variant="caption" color={draggedSec === null ? 'muted-foreground' : 'link'} isTabular>
      {formatTimestamp(positionSec * 1000)}
    </Text>
  );

  if (isCompact) {
    return (
      <View className="flex-1 flex-row items-center gap-3">
        {slider}
        {elapsedLabel}
      </View>
    );
  }
  return (
    <View className="px-1">
      {slider}
      <View className="flex-row justify-between">
        {elapsedLabel}
        {durationSec > 0 && (
          <Text variant="caption" color="muted-foreground" isTabular>
            −{formatTimestamp(Math.max(0, durationSec - positionSec) * 1000)}
          </Text>
        )}
      </View>
    </View>
  );
}
