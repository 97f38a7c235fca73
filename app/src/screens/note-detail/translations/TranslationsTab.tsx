import { getTranscriptLanguage, LANGUAGES } from '@sayline/contracts';
import Languages from 'lucide-react-native/icons/languages';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useOnlineAction } from '../../../api/use-online-action';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { EmptyState } from '../../../components/EmptyState';
import { LanguagePickerSheet } from '../../../components/LanguagePickerSheet';
import { Skeleton } from '../../../components/Skeleton';
import { useTranslations } from '../../../database/hooks/use-library';
import type { LocalNote } from '../../../database/types';
import { useErrorMessage } from '../../../i18n/use-error-message';
import { useFormatters } from '../../../i18n/use-formatters';
import { useUnavailableReason } from '../hooks/use-unavailable-reason';
import { TranslationView } from './TranslationView';

const TARGET_LANGUAGE_CODES = LANGUAGES.map(language => language.code);

interface TranslationsTabProps {
  note: LocalNote;
  /** The language to show first; by default, that of the newest translation. */
  initialLanguage?: string;
}

export function TranslationsTab({ note, initialLanguage }: TranslationsTabProps): ReactElement {
  const { t } = useTranslation('translations');
  const getErrorMessage = useErrorMessage();
  const { formatLanguageName } = useFormatters();
  const translations = useTranslations(note.id);
  const unavailableReason = useUnavailableReason(note);
  const request = useOnlineAction('requestTranslation');
  const [selectedLanguage, setSelectedLanguage] = useState(initialLanguage);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (translations === undefined) {
    return <Skeleton className="mx-4 mt-2 h-28" />;
  }

  const sourceLanguage = getTranscriptLanguage(note);
  const canRequest = unavailableReason === null && !request.isPending;
  const newestFirst = [...translations].reverse();
  const selected =
    translations.find(({ targetLanguage }) => targetLanguage === selectedLanguage) ??
    newestFirst[0];

  function requestTranslation(targetLanguage: string): void {
    request.mutate(
      { params: { noteId: note.id }, body: { targetLanguage } },
      { onSuccess: () => setSelectedLanguage(targetLanguage) },
    );
  }

  return (
    <View className="flex-1 gap-1.5">
      {selected && (
        <ChipRow>
          {note.isOwn && (
            <Chip
              label={t('translate')}
              icon={Plus}
              variant="accent"
              isDisabled={!canRequest}
              onPress={() => setIsSheetOpen(true)}
            />
          )}
          {newestFirst.map(({ id, targetLanguage }) => (
            <Chip
              key={id}
              label={formatLanguageName(targetLanguage)}
              isSelected={id === selected.id}
              onPress={() => setSelectedLanguage(targetLanguage)}
            />
          ))}
        </ChipRow>
      )}
      {request.isError && (
        <Banner
          tone="danger"
          message={getErrorMessage(request.error)}
          onDismiss={request.reset}
          className="mx-4"
        />
      )}
      {selected && unavailableReason === 'offline' && (
        <Banner tone="info" message={t('unavailable.offline')} className="mx-4" />
      )}
      {selected ? (
        <TranslationView
          translation={selected}
          sourceLanguage={sourceLanguage}
          onRetry={canRequest ? () => requestTranslation(selected.targetLanguage) : undefined}
        />
      ) : (
        <ScrollView tabIndex={0} contentContainerClassName="grow">
          <EmptyState
            icon={Languages}
            title={t('empty.title')}
            message={unavailableReason ? t(`unavailable.${unavailableReason}`) : t('empty.message')}
          >
            {note.isOwn && (
              <Button
                label={t('translate')}
                isDisabled={unavailableReason !== null}
                isLoading={request.isPending}
                onPress={() => setIsSheetOpen(true)}
              />
            )}
          </EmptyState>
        </ScrollView>
      )}
      <LanguagePickerSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('sheet.title')}
        description={
          sourceLanguage
            ? t('sheet.description', { language: formatLanguageName(sourceLanguage) })
            : undefined
        }
        languageCodes={TARGET_LANGUAGE_CODES}
        onSelect={requestTranslation}
      />
    </View>
  );
}
