import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/use-announcement';
import { useFormatters } from '../../../i18n/use-formatters';
import type { ColorName } from '../../../theme/colors';

interface StatusCardProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  message: string;
  /** Measured progress, from 0 to 1. */
  fraction?: number;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function StatusCard({
  icon,
  iconColor = 'link',
  title,
  message,
  fraction,
  children,
}: StatusCardProps): ReactElement {
  const { formatPercent } = useFormatters();
  useAnnouncement(`${title}. ${message}`);

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon icon={icon} color={iconColor} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" variant="headline" className="max-w-full">
            {title}
          </Text>
          {fraction !== undefined && (
            <Text weight="semibold" color="link" isTabular>
              {formatPercent(fraction)}
            </Text>
          )}
        </View>
      </View>
      {fraction !== undefined && <ProgressBar fraction={fraction} label={title} />}
      <Text color="muted-foreground">{message}</Text>
      {children ? <View className="mt-1">{children}</View> : null}
    </Card>
  );
}
