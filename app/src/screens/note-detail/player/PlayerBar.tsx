import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsRecording } from '../../../audio/use-recorder';
import { IconButton } from '../../../components/IconButton';
import { useBottomInset } from '../../../components/use-keyboard';
import type { LocalNote } from '../../../database/types';
import { useIsShortScreen } from '../../../components/use-is-short-screen';
import { RecordingBar } from '../../recorder/RecordingBar';
import { PlaybackNotice } from './PlaybackNotice';
import { BookmarkButton, PlayButton, SkipButton, SpeedButton } from './PlayerButtons';
import { Scrubber } from './Scrubber';

const MIN_BOTTOM_PADDING = 10;

interface PlayerBarProps {
  note: LocalNote;
  /** Forces the one-line player. A short screen starts with it too, but can expand it. */
  isCompact: boolean;
}

export function PlayerBar({ note, isCompact }: PlayerBarProps): ReactElement {
  const { t } = useTranslation('note');
  const isShortScreen = useIsShortScreen();
  const [isExpanded, setIsExpanded] = useState(false);
  const paddingBottom = Math.max(useBottomInset(), MIN_BOTTOM_PADDING);

  const isRecording = useIsRecording();

  // Nothing can play during a recording, and the user needs to see that it goes on.
  if (isRecording) {
    return (
      <View className="bg-card" style={{ paddingBottom }}>
        <View className="px-3">
          <PlaybackNotice noteId={note.id} />
        </View>
        <RecordingBar />
      </View>
    );
  }

  const sizeButton = isShortScreen && !isCompact && (
    <IconButton
      icon={isExpanded ? ChevronDown : ChevronUp}
      label={t(isExpanded ? 'player.collapse' : 'player.expand')}
      color="muted-foreground"
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );

  return (
    <View
      role="group"
      aria-label={t('player.label')}
      className="rounded-t-sheet bg-card px-4 pt-2.5"
      style={[styles.shadow, { paddingBottom }]}
    >
      <PlaybackNotice noteId={note.id} />
      {isCompact || (isShortScreen && !isExpanded) ? (
        <View className="flex-row items-center gap-3">
          <PlayButton noteId={note.id} size="medium" />
          <Scrubber note={note} isCompact />
          {sizeButton && <View className="-mx-2.5">{sizeButton}</View>}
        </View>
      ) : (
        <>
          <View className="flex-row items-start gap-3">
            <View className="flex-1">
              <Scrubber note={note} isCompact={false} />
            </View>
            {sizeButton && <View className="-mx-2.5">{sizeButton}</View>}
          </View>
          <View className="flex-row items-center justify-between">
            <SpeedButton />
            <SkipButton note={note} direction="back" />
            <PlayButton noteId={note.id} size="large" />
            <SkipButton note={note} direction="forward" />
            <View className="min-w-[52px] items-end">
              {note.isOwn && <BookmarkButton note={note} />}
            </View>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ shadow: { boxShadow: '0 -2px 16px rgba(0, 0, 0, 0.1)' } });
