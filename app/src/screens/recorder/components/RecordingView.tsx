import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { isActivePhase } from '../../../audio/recorder/recorder-state';
import { useRecorderState } from '../../../audio/use-recorder';
import { joinClassNames } from '../../../components/class-names';
import { LevelMeter } from './LevelMeter';
import { RecorderControls } from './RecorderControls';
import { hasNotice, RecorderNotice } from './RecorderNotice';
import { RecorderTimer } from './RecorderTimer';
import { TranscriptCard } from './TranscriptCard';

const COMPACT_MAX_HEIGHT = 700;

export function RecordingView(): ReactElement {
  const noteId = useRecorderState(({ phase }) => (isActivePhase(phase) ? phase.noteId : null));
  const isNoticeVisible = useRecorderState(hasNotice);
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_MAX_HEIGHT;

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName={joinClassNames('grow', isCompact ? 'gap-2 pt-2' : 'gap-6 pt-6')}
      >
        <RecorderTimer />
        {!(isCompact && isNoticeVisible) && <LevelMeter height={isCompact ? 48 : 116} />}
        <View className="grow gap-2 px-4">
          <RecorderNotice />
          <TranscriptCard noteId={noteId} />
        </View>
      </ScrollView>
      <RecorderControls isCompact={isCompact} />
    </>
  );
}
