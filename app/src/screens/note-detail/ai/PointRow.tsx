import type { AnswerPoint } from '@sayline/contracts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '../../../components/class-names';
import { getScriptStyle, isRightToLeft } from '../../../components/text-direction';
import { Text } from '../../../components/Text';
import { TimeChip } from '../../../components/TimeChip';

/** The width of a chip for "00:00" at the default text size, used until the chip is measured. */
const DEFAULT_CHIP_WIDTH = 50;
const CHIP_GAP = 6;

interface PointRowProps {
  point: AnswerPoint;
  /** A checkbox or a bullet. */
  marker?: ReactNode;
  onPlayFrom(positionMs: number): void;
}

/**
 * A single chip shares the last line of the text, and several get a row of their own.
 * VoiceOver skips a button inside a Text, so the text only reserves the chip's width.
 */
export function PointRow({ point, marker, onPlayFrom }: PointRowProps): ReactElement {
  const [chipWidth, setChipWidth] = useState(DEFAULT_CHIP_WIDTH);
  const isReversed = isRightToLeft(point.text);
  const rowClassName = isReversed ? 'flex-row-reverse' : 'flex-row';
  const isInline = point.citations.length === 1;
  const chips = point.citations.map(({ segmentIndex, startMs }) => (
    <TimeChip key={segmentIndex} positionMs={startMs} onPress={() => onPlayFrom(startMs)} />
  ));

  return (
    <View className={joinClassNames('items-start gap-3', rowClassName)}>
      {marker}
      <View className="shrink grow">
        <Text
          color={point.isChecked ? 'muted-foreground' : 'foreground'}
          className={joinClassNames('py-3', point.isChecked && 'line-through')}
          style={getScriptStyle(point.text)}
        >
          {point.text}
          {isInline && <View style={{ width: chipWidth + CHIP_GAP }} className="h-px" />}
        </Text>
        {isInline ? (
          <View
            onLayout={event => setChipWidth(event.nativeEvent.layout.width)}
            className={joinClassNames('absolute bottom-0', isReversed ? 'left-0' : 'right-0')}
          >
            {chips}
          </View>
        ) : (
          <View className={joinClassNames('-mt-5 flex-wrap justify-end gap-x-1.5', rowClassName)}>
            {chips}
          </View>
        )}
      </View>
    </View>
  );
}
