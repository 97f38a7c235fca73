import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useFormatters } from '../i18n/use-formatters';
import { useAccount } from '../session/use-session';
import { LanguagePickerSheet } from './LanguagePickerSheet';
import { Row } from './Row';

interface SpokenLanguageRowProps {
  label: string;
  /** Shown in the sheet. */
  description?: string;
  /** A BCP-47 tag, or `auto`. */
  value: string;
  onChange(language: string): void;
}

/** A row that opens the picker for the languages that the server transcribes. */
export function SpokenLanguageRow({
  label,
  description,
  value,
  onChange,
}: SpokenLanguageRowProps): ReactElement {
  const { formatLanguageName } = useFormatters();
  const { transcriptionLanguages } = useAccount();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Row
        label={label}
        icon={Globe}
        value={formatLanguageName(value)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <LanguagePickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        description={description}
        languageCodes={transcriptionLanguages}
        value={value}
        hasAuto
        onSelect={onChange}
      />
    </>
  );
}
