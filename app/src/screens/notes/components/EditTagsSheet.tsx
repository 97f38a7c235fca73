import { MAX_TAG_NAME_LENGTH } from '@sayline/contracts';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { useToast } from '../../../components/ToastProvider';
import { useErrorToast } from '../../../components/use-error-toast';
import type { TagSummary } from '../../../database/types';
import { useActions } from '../../../session/use-session';

interface EditTagsSheetProps {
  isOpen: boolean;
  tags: TagSummary[];
  onClose(): void;
}

export function EditTagsSheet({ isOpen, tags, onClose }: EditTagsSheetProps): ReactElement {
  const { t } = useTranslation('notes');
  const actions = useActions();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [tagToRename, setTagToRename] = useState<TagSummary | null>(null);
  const [tagToDelete, setTagToDelete] = useState<TagSummary | null>(null);

  async function deleteTag(tagId: string): Promise<void> {
    setTagToDelete(null);
    await actions.deleteTag(tagId);
    showToast({ message: t('tags.deleted') });
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && tagToRename === null}
        onClose={onClose}
        title={t('tags.edit')}
        description={t('tags.editDescription')}
      >
        <RowGroup>
          {tags.map(tag => (
            <Row
              key={tag.id}
              label={tag.name}
              description={t('search.noteCount', { count: tag.noteCount })}
              trailing={
                <View className="-mr-2 flex-row">
                  <IconButton
                    icon={Pencil}
                    color="muted-foreground"
                    label={t('tags.renameLabel', { name: tag.name })}
                    onPress={() => setTagToRename(tag)}
                  />
                  <IconButton
                    icon={Trash}
                    color="muted-foreground"
                    label={t('tags.deleteLabel', { name: tag.name })}
                    onPress={() => setTagToDelete(tag)}
                  />
                </View>
              }
            />
          ))}
        </RowGroup>
      </Sheet>
      <TextPromptSheet
        isOpen={tagToRename !== null}
        onClose={() => setTagToRename(null)}
        title={t('tags.renameTitle')}
        description={t('tags.renameDescription')}
        label={t('tags.name')}
        initialValue={tagToRename?.name}
        maxCount={MAX_TAG_NAME_LENGTH}
        inputProps={{ autoCapitalize: 'none' }}
        onSubmit={async name => tagToRename && actions.renameTag(tagToRename.id, name)}
      />
      {tagToDelete && (
        <ConfirmDialog
          isOpen
          title={t('tags.deleteTitle', { name: tagToDelete.name })}
          message={
            tagToDelete.noteCount === 0
              ? t('tags.deleteUnused')
              : t('tags.deleteMessage', { count: tagToDelete.noteCount })
          }
          confirmLabel={t('tags.deleteConfirm')}
          onConfirm={() => deleteTag(tagToDelete.id).catch(showErrorToast)}
          onCancel={() => setTagToDelete(null)}
        />
      )}
    </>
  );
}
