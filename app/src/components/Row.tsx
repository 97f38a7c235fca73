import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { joinClassNames } from './class-names';
import { Icon } from './Icon';
import { Text } from './Text';

interface RowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  onPress?(): void;
  hasChevron?: boolean;
  /** When set, the row is a radio button and shows a check mark while true. */
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

const ROW_CLASS_NAME = 'min-h-[52px] flex-row items-center gap-3 px-4 py-2';

export function Row({
  label,
  description,
  value,
  icon,
  trailing,
  onPress,
  hasChevron = false,
  isChecked,
  isDestructive = false,
  isDisabled = false,
}: RowProps): ReactElement {
  // The description stays readable, because it says why the row is disabled.
  const dimmedClassName = isDisabled ? 'opacity-40' : 'opacity-100';
  const content = (
    <>
      {icon && (
        <View className={dimmedClassName}>
          <Icon icon={icon} color={isDestructive ? 'danger' : 'muted-foreground'} />
        </View>
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <Text
            variant="label"
            color={isDestructive ? 'danger' : 'foreground'}
            className={dimmedClassName}
          >
            {label}
          </Text>
          {description !== undefined && (
            <Text variant="caption" color="muted-foreground" className="self-start">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && <Text color="muted-foreground">{value}</Text>}
      </View>
      {trailing}
      {isChecked && <Icon icon={Check} color="link" />}
      {hasChevron && <Icon icon={ChevronRight} color="muted-foreground" size={18} />}
    </>
  );

  const isRadio = isChecked !== undefined;
  // A radio button is named by its choice alone, with the description as a hint.
  const accessibleTexts = isRadio ? [label, value] : [label, description, value];

  if (!onPress) {
    return <View className={ROW_CLASS_NAME}>{content}</View>;
  }
  return (
    <Pressable
      role={isRadio ? 'radio' : 'button'}
      aria-label={accessibleTexts.filter(Boolean).join(', ')}
      accessibilityHint={isRadio ? description : undefined}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={joinClassNames(ROW_CLASS_NAME, 'active:bg-input-background')}
    >
      {content}
    </Pressable>
  );
}
