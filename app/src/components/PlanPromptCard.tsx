import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface PlanPromptCardProps {
  title: string;
  message: string;
  /** Further buttons, below "See plans". */
  children?: ReactNode;
}

export function PlanPromptCard({ title, message, children }: PlanPromptCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon icon={Gauge} color="warning" />
        <Text role="heading" variant="headline" className="flex-1">
          {title}
        </Text>
      </View>
      <Text color="muted-foreground">{message}</Text>
      <Button
        label={t('seePlans')}
        size="small"
        className="mt-1"
        onPress={() => navigation.navigate('Plans')}
      />
      {children}
    </Card>
  );
}
