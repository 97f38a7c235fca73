import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { TimeChip } from '../../../components/TimeChip';
import { Waveform } from '../../../components/Waveform';

const PEAKS = [
  20, 70, 140, 120, 170, 135, 150, 200, 245, 110, 160, 60, 95, 150, 55, 130, 215, 50, 190, 35, 100,
  45, 25, 120, 235, 75, 20, 110, 45, 60, 125, 45, 225, 245, 240, 255, 235, 40, 85, 25, 45, 20, 105,
  50, 170, 130, 215, 60, 240, 90, 115, 200,
];

export function TranscriptIllustration(): ReactElement {
  const { t } = useTranslation('welcome');
  return (
    <Card aria-hidden className="mt-8 gap-3">
      <Waveform peaks={PEAKS} height={46} progress={0.46} />
      <TimeChip positionMs={12_000} />
      <Text variant="transcript">
        {t('illustration.spoken')}{' '}
        <Text color="muted-foreground">{t('illustration.upcoming')}</Text>
      </Text>
      <View className="flex-row items-center gap-2">
        <Icon icon={Sparkles} color="ai-accent" size={16} />
        <Text variant="caption" weight="semibold" color="ai-accent" className="shrink">
          {t('illustration.insight')}
        </Text>
      </View>
    </Card>
  );
}
