import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { TranslationSummary } from '../../../database/types';
import { useErrorMessage } from '../../../i18n/use-error-message';
import { useFormatters } from '../../../i18n/use-formatters';
import { StatusCard } from '../components/StatusCard';

interface TranslationStatusProps {
  translation: TranslationSummary;
  onRetry?(): void;
}

/** The progress or the failure of a translation that has no rows yet. */
export function TranslationStatus({ translation, onRetry }: TranslationStatusProps): ReactElement {
  const { t } = useTranslation(['translations', 'common']);
  const { formatLanguageName } = useFormatters();
  const getErrorMessage = useErrorMessage();

  if (translation.status !== 'failed') {
    return (
      <StatusCard
        icon={Languages}
        title={t('pending', { language: formatLanguageName(translation.targetLanguage) })}
        message={t('pendingHint')}
        fraction={translation.progress}
      />
    );
  }
  const cause = getErrorMessage(translation.errorCode);
  return (
    <StatusCard
      icon={CircleAlert}
      iconColor="danger"
      title={t('failed.title')}
      message={onRetry ? `${cause} ${t('failed.message')}` : cause}
    >
      {onRetry && (
        <Button label={t('common:retry')} variant="secondary" size="small" onPress={onRetry} />
      )}
    </StatusCard>
  );
}
