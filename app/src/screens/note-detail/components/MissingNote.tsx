import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { NavigationBar } from '../../../components/NavigationBar';
import { useAnnouncement } from '../../../components/use-announcement';

export function MissingNote(): ReactElement {
  const { t } = useTranslation('note');
  const navigation = useNavigation();
  useAnnouncement(t('missing.title'));

  return (
    <>
      <NavigationBar />
      <ScrollView contentContainerClassName="grow pb-20">
        <EmptyState icon={FileX} title={t('missing.title')} message={t('missing.message')}>
          <Button label={t('missing.back')} onPress={navigation.goBack} />
        </EmptyState>
      </ScrollView>
    </>
  );
}
