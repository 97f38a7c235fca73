import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  action?: ReactNode;
}

export function ScreenHeader({ title, action }: ScreenHeaderProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-4 pb-3 pt-2">
      <Text role="heading" variant="screenTitle" className="max-w-full py-[3px]">
        {title}
      </Text>
      {action}
    </View>
  );
}
