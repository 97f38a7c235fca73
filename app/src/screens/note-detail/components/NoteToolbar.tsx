import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { NavigationBar } from '../../../components/NavigationBar';
import { Text } from '../../../components/Text';
import { useNoteViewStore } from '../NoteViewProvider';
import type { NoteSheetName } from '../sheets/NoteSheets';

interface NoteToolbarProps {
  /** Null while the header below shows the title. */
  title: string | null;
  canFind: boolean;
  onFind(): void;
  onOpenSheet(name: NoteSheetName): void;
}

export function NoteToolbar({
  title,
  canFind,
  onFind,
  onOpenSheet,
}: NoteToolbarProps): ReactElement {
  const { t } = useTranslation('note');
  const viewStore = useNoteViewStore();

  function expandHeader(): void {
    Keyboard.dismiss();
    viewStore.setState({ isHeaderCollapsed: false });
  }

  const titleButton = title !== null && (
    <Pressable
      role="button"
      aria-label={t('header.showDetails', { title })}
      onPress={expandHeader}
      className="min-h-11 justify-center self-stretch active:opacity-60"
    >
      <Text variant="headline" numberOfLines={1}>
        {title}
      </Text>
    </Pressable>
  );

  return (
    <NavigationBar center={titleButton}>
      <IconButton icon={Search} label={t('find.label')} isDisabled={!canFind} onPress={onFind} />
      <IconButton icon={Share} label={t('menu.export')} onPress={() => onOpenSheet('export')} />
      <IconButton icon={Ellipsis} label={t('menu.label')} onPress={() => onOpenSheet('menu')} />
    </NavigationBar>
  );
}
