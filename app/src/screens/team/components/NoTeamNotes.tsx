import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';

export function NoTeamNotes({ isTeamActive }: { isTeamActive: boolean }): ReactElement {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  return (
    <Card className="items-center gap-1.5 py-6">
      <Text variant="headline" className="text-center">
        {t('notes.emptyTitle')}
      </Text>
      <Text color="muted-foreground" className="text-center">
        {isTeamActive ? t('notes.emptyMessage') : t('notes.expiredEmptyMessage')}
      </Text>
      {isTeamActive && (
        <Button
          label={t('notes.openNotes')}
          variant="secondary"
          size="small"
          className="mt-2.5"
          onPress={() => navigation.navigate('Tabs', { screen: 'Notes' })}
        />
      )}
    </Card>
  );
}
