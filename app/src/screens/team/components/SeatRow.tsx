import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';

interface SeatRowProps {
  label: string;
  email: string;
  avatar: { name: string } | { icon: LucideIcon };
  badge?: ReactNode;
  onOptionsPress?(): void;
}

export function SeatRow({
  label,
  email,
  avatar,
  badge,
  onOptionsPress,
}: SeatRowProps): ReactElement {
  const { t } = useTranslation('team');
  return (
    <View
      className={`min-h-16 flex-row items-center py-2.5 pl-4 ${onOptionsPress ? 'pr-1' : 'pr-4'}`}
    >
      <Avatar {...avatar} />
      <View accessible className="flex-1 pl-3">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="label" numberOfLines={2} className="max-w-full">
            {label}
          </Text>
          {badge}
        </View>
        <Text variant="caption" color="muted-foreground" numberOfLines={2}>
          {email}
        </Text>
      </View>
      {onOptionsPress && (
        <IconButton
          icon={Ellipsis}
          label={t('members.options', { name: email })}
          color="muted-foreground"
          onPress={onOptionsPress}
        />
      )}
    </View>
  );
}
