import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorCode } from '../../../api/api-error';
import { getNotePlayback } from '../../../audio/player/player-state';
import { usePlayerState } from '../../../audio/player/PlayerProvider';
import { ErrorText } from '../../../components/ErrorText';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/use-formatters';

/** The progress of the audio download, or why playback did not start. */
export function PlaybackNotice({ noteId }: { noteId: string }): ReactElement | null {
  const { t } = useTranslation('note');
  const { formatPercent } = useFormatters();
  const playback = usePlayerState(state => getNotePlayback(state.playback, noteId));

  if (playback.status === 'downloading') {
    return (
      <View className="gap-1.5 px-1 pb-2 pt-1.5">
        <View className="flex-row justify-between gap-3">
          <Text variant="caption" weight="medium" color="muted-foreground" className="shrink">
            {t('player.downloading')}
          </Text>
          <Text variant="caption" weight="semibold" color="link" isTabular>
            {formatPercent(playback.fraction)}
          </Text>
        </View>
        <ProgressBar fraction={playback.fraction} label={t('player.downloading')} />
      </View>
    );
  }
  if (playback.status === 'failed') {
    const reason = getErrorCode(playback.error) === 'offline' ? 'offline' : playback.reason;
    return (
      <View className="px-1 py-1.5">
        <ErrorText message={t(`player.failures.${reason}`)} />
      </View>
    );
  }
  return null;
}
