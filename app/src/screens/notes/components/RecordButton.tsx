import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';

export function RecordButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className="absolute bottom-4 self-center rounded-full bg-background"
      style={styles.shadow}
    >
      <Button label={t('record')} icon={Mic} isPill onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { boxShadow: '0 6px 20px rgba(10, 108, 240, 0.35)' },
});
