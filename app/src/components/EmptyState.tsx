import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon?: LucideIcon;
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

/** Centres itself in the free space. Put it in a scroll view where large text may overflow. */
export function EmptyState({
  icon,
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center px-8 py-4">
      {illustration}
      {icon && (
        <View className="h-16 w-16 items-center justify-center rounded-full bg-selection">
          <Icon icon={icon} color="link" size={28} />
        </View>
      )}
      <Text role="heading" variant="title" className="mt-5 max-w-full text-center">
        {title}
      </Text>
      <Text color="muted-foreground" className="mt-2 max-w-full text-center">
        {message}
      </Text>
      {children ? <View className="mt-6 gap-2.5 self-stretch">{children}</View> : null}
    </View>
  );
}
