import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/use-announcement';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('crash.title'));

  return (
    <Screen hasBottomInset>
      <ScrollView contentContainerClassName="grow">
        <EmptyState icon={LifeBuoy} title={t('crash.title')} message={t('crash.message')}>
          <Button label={t('crash.restart')} onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
