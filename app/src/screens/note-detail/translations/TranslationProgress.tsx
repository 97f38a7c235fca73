import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/use-announcement';
import { useFormatters } from '../../../i18n/use-formatters';

interface TranslationProgressProps {
  label: string;
  fraction: number;
  hint: string;
}

export function TranslationProgress({
  label,
  fraction,
  hint,
}: TranslationProgressProps): ReactElement {
  const { formatPercent } = useFormatters();
  useAnnouncement(label);
  return (
    <Card className="mx-4 gap-3">
      <View className="flex-row gap-3">
        <Text weight="semibold" className="flex-1">
          {label}
        </Text>
        <Text color="muted-foreground" isTabular>
          {formatPercent(fraction)}
        </Text>
      </View>
      <ProgressBar fraction={fraction} label={label} />
      <Text variant="caption" color="muted-foreground">
        {hint}
      </Text>
    </Card>
  );
}
