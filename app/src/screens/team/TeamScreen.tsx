import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useRefreshControl } from '../../components/use-refresh-control';
import { useAccount, useRefresh } from '../../session/use-session';
import { TeamNotices } from './components/TeamNotices';
import { TeamPlanPrompt } from './components/TeamPlanPrompt';
import { TeamSpace } from './components/TeamSpace';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation('team');
  const { team } = useAccount();
  const refresh = useRefresh();
  const refreshControl = useRefreshControl();

  // Other people change what this screen shows, so it does not wait for the next periodic sync.
  useFocusEffect(
    useCallback(() => {
      refresh();
    }, [refresh]),
  );

  if (team) {
    return (
      <Screen>
        <TeamSpace team={team} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScrollView refreshControl={refreshControl} contentContainerClassName="grow">
        <View className="px-4">
          <TeamNotices />
        </View>
        <TeamPlanPrompt />
      </ScrollView>
    </Screen>
  );
}
