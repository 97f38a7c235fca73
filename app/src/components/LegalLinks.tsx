import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useServices } from '../services/ServicesProvider';
import { Text } from './Text';
import { useToast } from './ToastProvider';

const PAGE_NAMES = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const { browser, legalUrls } = useServices();
  const showToast = useToast();

  function openPage(url: string): void {
    browser.openUrl(url).catch(() => showToast({ message: t('legal.openFailed') }));
  }

  return (
    <View className="flex-row flex-wrap justify-center gap-x-5">
      {PAGE_NAMES.map(pageName => (
        <Pressable
          key={pageName}
          role="link"
          onPress={() => openPage(legalUrls[pageName])}
          className="min-h-11 max-w-full justify-center active:opacity-60"
        >
          <Text variant="caption" weight="medium" color="link">
            {t(`legal.${pageName}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
