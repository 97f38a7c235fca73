import type { ReactElement } from 'react';
import { Text } from './Text';

export function SectionHeader({ title }: { title: string }): ReactElement {
  return (
    <Text
      role="heading"
      variant="caption"
      weight="semibold"
      color="muted-foreground"
      className="px-1 pb-2 pt-4 uppercase"
    >
      {title}
    </Text>
  );
}
