import ImportIcon from 'lucide-react-native/icons/import';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Waveform } from '../../../components/Waveform';
import { useSyncStatus } from '../../../session/use-session';

const ILLUSTRATION_PEAKS = [
  15, 70, 20, 200, 150, 255, 25, 250, 60, 255, 140, 120, 50, 25, 30, 95, 40, 180, 195, 205, 145, 25,
  40, 235, 45,
];

interface EmptyLibraryProps {
  onRecord(): void;
  onImport(): void;
}

/** Says "No notes yet" only after a sync has shown that the account has none. */
export function EmptyLibrary({ onRecord, onImport }: EmptyLibraryProps): ReactElement {
  const { t } = useTranslation(['notes', 'common']);
  const state = useSyncStatus().hasSynced ? 'empty' : 'notLoaded';

  return (
    <EmptyState
      illustration={
        <View className="w-[204px]">
          <Waveform peaks={ILLUSTRATION_PEAKS} height={76} barWidth={4.5} />
        </View>
      }
      title={t(`${state}.title`)}
      message={t(`${state}.message`)}
    >
      <Button label={t('common:record')} icon={Mic} onPress={onRecord} />
      <Button label={t('common:import')} icon={ImportIcon} variant="secondary" onPress={onImport} />
    </EmptyState>
  );
}
