import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';

const LEADING_ICONS = { back: ChevronLeft, close: X, collapse: ChevronDown };

interface NavigationBarProps {
  leading?: keyof typeof LEADING_ICONS;
  center?: ReactNode;
  /** The trailing buttons. */
  children?: ReactNode;
}

export function NavigationBar({
  leading = 'back',
  center,
  children,
}: NavigationBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="min-h-[52px] flex-row items-center gap-1 px-1.5">
      <IconButton
        icon={LEADING_ICONS[leading]}
        label={t(leading)}
        color={leading === 'back' ? 'link' : 'foreground'}
        onPress={navigation.goBack}
      />
      <View className="flex-1 items-center">{center}</View>
      <View className="min-w-11 flex-row items-center justify-end gap-1">{children}</View>
    </View>
  );
}
