import AudioLines from 'lucide-react-native/icons/audio-lines';
import Captions from 'lucide-react-native/icons/captions';
import FileText from 'lucide-react-native/icons/file-text';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { useTranslations } from '../../../database/hooks/use-library';
import type { TranslationSummary } from '../../../database/types';
import { useErrorMessage } from '../../../i18n/use-error-message';
import { useFormatters } from '../../../i18n/use-formatters';
import { getExportRefusal, useExport, type ExportFormat } from '../hooks/use-export';
import type { NoteSheetProps } from './NoteSheets';

const FORMATS = [
  { format: 'txt', icon: FileText },
  { format: 'srt', icon: Captions },
  { format: 'vtt', icon: MonitorPlay },
  { format: 'audio', icon: AudioLines },
] as const;
const ORIGINAL_SOURCE = 'original';

interface ExportSheetProps extends NoteSheetProps {
  onShareLink(): void;
}

export function ExportSheet({ isOpen, ...formProps }: ExportSheetProps): ReactElement {
  const { t } = useTranslation('export');
  // Loaded while the sheet is closed, so that it opens at its final height.
  const allTranslations = useTranslations(formProps.note.id) ?? [];
  const translations = allTranslations.filter(({ segmentCount }) => segmentCount > 0);
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={t('title')}>
      <ExportForm {...formProps} translations={translations} />
    </Sheet>
  );
}

interface ExportFormProps extends Omit<ExportSheetProps, 'isOpen'> {
  translations: readonly TranslationSummary[];
}

function ExportForm({ note, translations, onClose, onShareLink }: ExportFormProps): ReactElement {
  const { t } = useTranslation('export');
  const { formatLanguageName } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { exportNote, downloadFraction } = useExport(note);
  const [format, setFormat] = useState<ExportFormat>('txt');
  const [source, setSource] = useState(ORIGINAL_SOURCE);

  const translation = translations.find(({ id }) => id === source);
  const refusal = getExportRefusal(note, format);
  const sourceOptions = [
    { value: ORIGINAL_SOURCE, label: t('original') },
    ...translations.map(({ id, targetLanguage }) => ({
      value: id,
      label: formatLanguageName(targetLanguage),
    })),
  ];

  function selectFormat(nextFormat: ExportFormat): void {
    setFormat(nextFormat);
    exportNote.reset();
  }

  return (
    <>
      {translations.length > 0 && format !== 'audio' && (
        <SegmentedControl
          label={t('source')}
          options={sourceOptions}
          value={translation?.id ?? ORIGINAL_SOURCE}
          onChange={setSource}
        />
      )}
      <View role="radiogroup" aria-label={t('format')}>
        <RowGroup>
          {FORMATS.map(option => (
            <Row
              key={option.format}
              label={t(`formats.${option.format}.name`)}
              description={t(`formats.${option.format}.description`)}
              icon={option.icon}
              isChecked={option.format === format}
              isDisabled={exportNote.isPending}
              onPress={() => selectFormat(option.format)}
            />
          ))}
        </RowGroup>
      </View>
      {refusal && <Banner tone="warning" message={t(`refusals.${refusal}`)} />}
      {exportNote.error && <ErrorText message={getErrorMessage(exportNote.error)} />}
      {downloadFraction !== null && (
        <ProgressBar fraction={downloadFraction} label={t('downloading')} />
      )}
      <View>
        <Button
          label={t(`formats.${format}.action`)}
          icon={Share}
          isDisabled={refusal !== null}
          isLoading={exportNote.isPending}
          onPress={() => exportNote.mutate({ format, translation }, { onSuccess: onClose })}
        />
        {note.isOwn && (
          <Button
            label={t('shareLink')}
            variant="plain"
            size="small"
            className="mt-1"
            onPress={onShareLink}
          />
        )}
      </View>
    </>
  );
}
