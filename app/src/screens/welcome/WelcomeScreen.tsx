import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useErrorMessage } from '../../i18n/use-error-message';
import { useSession, useSessionActions } from '../../session/use-session';
import { Logo } from './components/Logo';
import { TranscriptIllustration } from './components/TranscriptIllustration';

/** Below this height, at the default text size, the illustration would be cut off. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 740;

/** Below this width, the headline would wrap. */
const MIN_DISPLAY_WINDOW_WIDTH = 360;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(['welcome', 'common']);
  const getErrorMessage = useErrorMessage();
  const { width, height, fontScale } = useWindowDimensions();
  const isExpired = useSession().status === 'expired';
  const signIn = useMutation({ mutationFn: useSessionActions().signIn });
  const hasIllustration = !isExpired && height / fontScale >= MIN_ILLUSTRATED_WINDOW_HEIGHT;

  return (
    <Screen hasBottomInset>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow px-6 pb-3">
        <View className="grow justify-center py-6">
          <Logo />
          <Text
            role="heading"
            variant={width >= MIN_DISPLAY_WINDOW_WIDTH ? 'display' : 'screenTitle'}
            className="mt-6"
          >
            {isExpired ? t('expiredHeadline') : t('headline')}
          </Text>
          <Text variant="transcript" color="muted-foreground" className="mt-3">
            {isExpired ? t('expiredDescription') : t('description')}
          </Text>
          {hasIllustration && <TranscriptIllustration />}
        </View>
        <View className="gap-3">
          {signIn.isError && (
            <Banner
              tone="danger"
              title={t('signInFailed')}
              message={getErrorMessage(signIn.error)}
            />
          )}
          <Button
            label={signIn.isError ? t('common:retry') : t('signIn')}
            isLoading={signIn.isPending}
            onPress={signIn.mutate}
          />
          <View className="flex-row items-center justify-center gap-1.5">
            <Icon icon={Lock} color="muted-foreground" size={14} />
            <Text variant="caption" color="muted-foreground" className="shrink">
              {t('privacy')}
            </Text>
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
