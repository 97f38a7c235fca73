import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { joinClassNames } from './class-names';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text, type TextColor } from './Text';
import { useAnnouncement } from './use-announcement';

const TONES = {
  info: { className: 'bg-selection', color: 'link', icon: Info },
  warning: { className: 'bg-warning-surface', color: 'warning', icon: TriangleAlert },
  danger: { className: 'bg-danger-surface', color: 'danger', icon: CircleAlert },
} satisfies Record<string, { className: string; color: TextColor; icon: LucideIcon }>;

interface BannerProps {
  tone: keyof typeof TONES;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
  className?: string;
}

export function Banner({
  tone,
  icon = TONES[tone].icon,
  title,
  message,
  action,
  onDismiss,
  className,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { className: toneClassName, color } = TONES[tone];
  useAnnouncement(title ? `${title} ${message}` : message);

  return (
    <View
      className={joinClassNames(
        'flex-row items-center rounded-input pl-3',
        toneClassName,
        className,
      )}
    >
      <Icon icon={icon} color={color} size={18} />
      {/* An action that needs more than 30% of the width wraps below the message. */}
      <View className="flex-1 flex-row flex-wrap items-center">
        <Text
          role={tone === 'danger' ? 'alert' : 'status'}
          variant="caption"
          color={color}
          className="grow basis-[70%] p-2.5"
        >
          {title !== undefined && <Text weight="bold">{title} </Text>}
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            aria-label={action.label}
            onPress={() => action.onPress()}
            className="-my-1.5 min-h-11 min-w-11 max-w-full justify-center px-2.5 py-3 active:opacity-60"
          >
            <Text variant="caption" weight="bold" color={color} className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
      {onDismiss && <IconButton icon={X} label={t('dismiss')} color={color} onPress={onDismiss} />}
    </View>
  );
}
