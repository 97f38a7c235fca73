import type { AnswerPoint } from '@sayline/contracts';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '../../../components/class-names';
import { TimeChip } from '../../../components/TimeChip';
import { isRightToLeft } from './answer-text';
import { AnswerText } from './AnswerText';

interface PointRowProps {
  point: AnswerPoint;
  /** A checkbox or a bullet. */
  marker?: ReactNode;
  onPlayFrom(positionMs: number): void;
}

export function PointRow({ point, marker, onPlayFrom }: PointRowProps): ReactElement {
  const rowClassName = isRightToLeft(point.text) ? 'flex-row-reverse' : 'flex-row';
  return (
    <View className={joinClassNames('items-start gap-3', rowClassName)}>
      {marker}
      <View
        className={joinClassNames(
          'shrink grow flex-wrap items-center gap-x-1.5 gap-y-1 py-3',
          rowClassName,
        )}
      >
        <AnswerText
          text={point.text}
          color={point.isChecked ? 'muted-foreground' : 'foreground'}
          className={joinClassNames('max-w-full', point.isChecked && 'line-through')}
        />
        {/* The negative margin fits the 44-point targets into one line of text. */}
        <View className={joinClassNames('-my-3 max-w-full flex-wrap gap-x-1.5', rowClassName)}>
          {point.citations.map(({ segmentIndex, startMs }) => (
            <TimeChip key={segmentIndex} positionMs={startMs} onPress={() => onPlayFrom(startMs)} />
          ))}
        </View>
      </View>
    </View>
  );
}
