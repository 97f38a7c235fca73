import type { ErrorCode } from '@sayline/contracts';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorText } from '../../../components/ErrorText';
import { Text } from '../../../components/Text';
import { useErrorMessage } from '../../../i18n/use-error-message';

interface TranslationFailureProps {
  errorCode: ErrorCode | null;
  onRetry?(): void;
}

export function TranslationFailure({ errorCode, onRetry }: TranslationFailureProps): ReactElement {
  const { t } = useTranslation(['translations', 'common']);
  const getErrorMessage = useErrorMessage();
  return (
    <Card className="mx-4 gap-2.5">
      <Text role="heading" weight="semibold">
        {t('failed.title')}
      </Text>
      <ErrorText message={getErrorMessage(errorCode)} />
      {onRetry && (
        <>
          <Text variant="caption" color="muted-foreground">
            {t('failed.message')}
          </Text>
          <Button
            label={t('retry', { ns: 'common' })}
            icon={RotateCw}
            size="small"
            onPress={onRetry}
          />
        </>
      )}
    </Card>
  );
}
