import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoteCard } from '../../../components/NoteCard';
import type { LocalNote } from '../../../database/types';

export const TeamNoteRow = memo(function TeamNoteRowView({
  note,
}: {
  note: LocalNote;
}): ReactElement {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  return (
    <View className="pb-2.5">
      <NoteCard
        note={note}
        ownerName={note.isOwn ? t('members.you') : note.ownerName}
        onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}
      />
    </View>
  );
});
