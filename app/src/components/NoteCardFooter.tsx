import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TagLabel } from './TagLabel';
import { Text } from './Text';
import type { NoteMetadata } from './use-note-metadata';

interface NoteCardFooterProps {
  metadata: NoteMetadata;
  /** Shown at the trailing edge. */
  children: ReactNode;
}

export function NoteCardFooter({ metadata, children }: NoteCardFooterProps): ReactElement {
  return (
    <View className="min-h-[22px] flex-row flex-wrap items-center gap-1.5">
      <Text variant="caption" color="muted-foreground" isTabular className="mr-0.5 max-w-full">
        {metadata.summary}
      </Text>
      {metadata.tagLabels.map((label, index) => (
        <TagLabel key={index} label={label} />
      ))}
      <View className="ml-auto max-w-full">{children}</View>
    </View>
  );
}
