import { Fragment, type ReactElement } from 'react';
import { Text, type TextProps } from './Text';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** UTF-16 offsets into `text`, ascending and not overlapping. `end` is exclusive. */
  ranges: readonly { start: number; end: number }[];
  activeRangeIndex?: number;
}

export function HighlightedText({
  text,
  ranges,
  activeRangeIndex,
  ...textProps
}: HighlightedTextProps): ReactElement {
  return (
    <Text {...textProps}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text
            color="foreground"
            weight="semibold"
            className={index === activeRangeIndex ? 'bg-highlight-active' : 'bg-highlight'}
          >
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}
