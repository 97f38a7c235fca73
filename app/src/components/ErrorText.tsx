import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

/** An error beside the field or button that caused it. */
export function ErrorText({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" className="flex-row items-center gap-1.5">
      <Icon icon={CircleAlert} color="danger" size={16} />
      <Text variant="caption" weight="medium" color="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}
