import { AUTO_LANGUAGE } from '@sayline/contracts';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useRecorder, useRecorderState } from '../../../audio/use-recorder';
import { Icon } from '../../../components/Icon';
import { LanguagePickerSheet } from '../../../components/LanguagePickerSheet';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/use-formatters';
import { useAccount } from '../../../session/use-session';

export function LanguageButton({
  languageDetected,
}: {
  languageDetected: string | null;
}): ReactElement {
  const { t } = useTranslation('recorder');
  const { formatLanguageName } = useFormatters();
  const { transcriptionLanguages } = useAccount();
  const recorder = useRecorder();
  const language = useRecorderState(state => state.language);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const languageCodes =
    language === AUTO_LANGUAGE && languageDetected ? [language, languageDetected] : [language];
  const label = languageCodes.map(code => formatLanguageName(code)).join(' · ');

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('language.label', { language: label })}
        onPress={() => setIsPickerOpen(true)}
        className="min-h-11 min-w-11 shrink flex-row items-center gap-1 active:opacity-60"
      >
        <Icon icon={Globe} color="link" size={15} />
        <Text variant="caption" weight="semibold" color="link" className="shrink">
          {label}
        </Text>
      </Pressable>
      <LanguagePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('language.title')}
        languageCodes={transcriptionLanguages}
        value={language}
        hasAuto
        onSelect={code => recorder.setLanguage(code)}
      />
    </>
  );
}
