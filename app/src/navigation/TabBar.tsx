import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useAccount } from '../session/use-session';
import type { TabParamList } from './routes';

const TABS = {
  Notes: { icon: AudioLines, labelKey: 'tabs.notes' },
  Team: { icon: Users, labelKey: 'tabs.team' },
  Settings: { icon: Settings, labelKey: 'tabs.settings' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { receivedInvitations } = useAccount();

  function selectTab(route: { key: string; name: string }): void {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-separator bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabParamList}
          isSelected={index === state.index}
          invitationCount={route.name === 'Team' ? receivedInvitations.length : 0}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  invitationCount: number;
  onPress(): void;
}

function TabButton({ name, isSelected, invitationCount, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(TABS[name].labelKey);
  const color = isSelected ? 'link' : 'muted-foreground';
  const hasInvitations = invitationCount > 0;

  return (
    <Pressable
      role="tab"
      aria-label={
        hasInvitations ? t('tabs.withInvitations', { label, count: invitationCount }) : label
      }
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="min-h-[52px] flex-1 items-center gap-0.5 pb-1 pt-2 active:opacity-60"
    >
      <Icon icon={TABS[name].icon} color={color} size={24} />
      <Text variant="tab" color={color} weight={isSelected ? 'semibold' : 'medium'}>
        {label}
      </Text>
      {hasInvitations && (
        <View className="absolute left-1/2 top-1 ml-1.5 min-w-[18px] items-center rounded-full bg-recording px-1">
          <Text variant="tab" color="on-primary" weight="bold" className="py-0.5">
            {invitationCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
