import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { LegalLinks } from '../../components/LegalLinks';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesProvider';
import { AccountSection } from './sections/AccountSection';
import { PhoneSection } from './sections/PhoneSection';
import { RecordingSection } from './sections/RecordingSection';
import { SessionSection } from './sections/SessionSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { appVersion } = useServices();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScrollView ref={scrollRef} contentContainerClassName="px-4">
        <AccountSection />
        <RecordingSection />
        <PhoneSection />
        <SessionSection />
        <Text variant="caption" color="muted-foreground" className="pt-4 text-center">
          {t('version', { version: appVersion })}
        </Text>
        <LegalLinks />
      </ScrollView>
    </Screen>
  );
}
