import BookA from 'lucide-react-native/icons/book-a';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useAccount } from '../../../session/use-session';
import { VocabularyEditor } from './VocabularyEditor';

export function VocabularyRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { vocabulary } = useAccount().user;
  const [isOpen, setIsOpen] = useState(false);
  // Outlives the sheet, so that closing it by accident loses no typed text.
  const draftRef = useRef('');
  const count = vocabulary.length;

  return (
    <>
      <Row
        label={t('vocabulary.label')}
        icon={BookA}
        value={count === 0 ? t('vocabulary.none') : t('vocabulary.count', { count })}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('vocabulary.label')}
        description={t('vocabulary.description')}
      >
        <VocabularyEditor vocabulary={vocabulary} draftRef={draftRef} />
      </Sheet>
    </>
  );
}
