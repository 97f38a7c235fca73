import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isPlaybackActive } from '../../../audio/player/player-state';
import { usePlayerState } from '../../../audio/player/PlayerProvider';
import { Button } from '../../../components/Button';

interface FollowButtonProps {
  noteId: string;
  onPress(): void;
}

/** Floats over the list while the note plays. */
export function FollowButton({ noteId, onPress }: FollowButtonProps): ReactElement | null {
  const { t } = useTranslation('note');
  const isPlaying = usePlayerState(state => isPlaybackActive(state.playback, noteId));

  if (!isPlaying) {
    return null;
  }
  return (
    <View style={styles.container}>
      <View style={styles.shadow}>
        <Button
          label={t('transcript.follow')}
          icon={LocateFixed}
          variant="surface"
          className="border border-separator"
          size="small"
          isPill
          onPress={onPress}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 16,
    right: 16,
    bottom: 12,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  shadow: { maxWidth: '100%', borderRadius: 22, boxShadow: '0 2px 14px rgba(0, 0, 0, 0.28)' },
});
