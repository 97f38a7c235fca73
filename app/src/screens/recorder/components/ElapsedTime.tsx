import { formatTimestamp } from '@sayline/contracts';
import type { ReactElement } from 'react';
import { useRecorderState } from '../../../audio/use-recorder';
import { Text, type TextProps } from '../../../components/Text';
import { useFormatters } from '../../../i18n/use-formatters';

export function ElapsedTime(textProps: TextProps): ReactElement {
  const { formatSpokenDuration } = useFormatters();
  const elapsedMs = useRecorderState(state => state.elapsedSec * 1000);

  return (
    <Text role="timer" aria-label={formatSpokenDuration(elapsedMs)} isTabular {...textProps}>
      {formatTimestamp(elapsedMs)}
    </Text>
  );
}
