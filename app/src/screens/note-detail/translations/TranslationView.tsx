import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import type { TranslationSummary } from '../../../database/types';
import { useFormatters } from '../../../i18n/use-formatters';
import { useCompletionAnnouncement } from '../hooks/use-completion-announcement';
import { TranslatedRows } from './TranslatedRows';
import { TranslationStatus } from './TranslationStatus';

interface TranslationViewProps {
  translation: TranslationSummary;
  sourceLanguage: string | null;
  /** Absent while the user cannot request a translation. */
  onRetry?(): void;
}

/** The rows of a translation, or its progress or failure while it has none. */
export function TranslationView({
  translation,
  sourceLanguage,
  onRetry,
}: TranslationViewProps): ReactElement {
  const { t } = useTranslation(['translations', 'common']);
  const language = useFormatters().formatLanguageName(translation.targetLanguage);
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  useCompletionAnnouncement(translation, t('ready', { language }));

  if (translation.segmentCount > 0) {
    const header = (
      <View className="gap-2 px-4 pb-1">
        {translation.status === 'pending' && <Banner tone="info" message={t('updating')} />}
        {translation.status === 'failed' && (
          <Banner
            tone="warning"
            message={t('updateFailed')}
            action={onRetry && { label: t('common:retry'), onPress: onRetry }}
          />
        )}
        <RowGroup>
          <SwitchRow
            label={t('showOriginal')}
            value={isOriginalShown}
            onChange={setIsOriginalShown}
          />
        </RowGroup>
      </View>
    );
    return (
      <TranslatedRows
        key={translation.id}
        translation={translation}
        sourceLanguage={sourceLanguage}
        isOriginalShown={isOriginalShown}
        header={header}
      />
    );
  }
  return (
    <ScrollView tabIndex={0} contentContainerClassName="px-4 pb-4">
      <TranslationStatus translation={translation} onRetry={onRetry} />
    </ScrollView>
  );
}
