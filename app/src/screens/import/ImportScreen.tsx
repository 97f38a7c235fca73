import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAudioInputs } from '../../audio/AudioProvider';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ImportForm } from './components/ImportForm';
import { ImportRefusalState } from './components/ImportRefusalState';

/** Shows the oldest chosen file. Files that arrive meanwhile follow one by one. */
export function ImportScreen(): ReactElement {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const { importer } = useAudioInputs();
  const pendingImport = useStore(importer.store, state => state.queue[0]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => importer.dismissAll()),
    [navigation, importer],
  );

  const title = (
    <Text role="heading" variant="headline">
      {t('title')}
    </Text>
  );

  return (
    <Screen hasBottomInset>
      <NavigationBar leading="close" center={title} />
      {pendingImport?.status === 'refused' && <ImportRefusalState pendingImport={pendingImport} />}
      {pendingImport && pendingImport.status !== 'refused' && (
        <ImportForm pendingImport={pendingImport} />
      )}
    </Screen>
  );
}
