import { formatDuration, getTranscriptLanguage } from '@sayline/contracts';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { getScriptStyle } from '../../../components/text-direction';
import type { LocalNote } from '../../../database/types';
import { useFormatters } from '../../../i18n/use-formatters';
import { useIsShortScreen } from '../../../components/use-is-short-screen';
import type { NoteSheetName } from '../sheets/NoteSheets';
import { TagsButton } from './TagsButton';

interface NoteHeaderProps {
  note: LocalNote;
  onOpenSheet(name: NoteSheetName): void;
}

export function NoteHeader({ note, onOpenSheet }: NoteHeaderProps): ReactElement {
  const { t } = useTranslation('note');
  const { formatDateTime, formatLanguageName } = useFormatters();
  const maxTitleLineCount = useIsShortScreen() ? 2 : 3;
  const language = getTranscriptLanguage(note);
  const details = [
    formatDateTime(note.createdAt),
    note.durationSec > 0 && formatDuration(note.durationSec),
    language && formatLanguageName(language),
  ];
  const detailsText = (
    <Text variant="caption" color="muted-foreground" className="shrink">
      {details.filter(Boolean).join(' · ')}
    </Text>
  );

  if (!note.isOwn) {
    return (
      <View className="gap-1.5 px-5 pb-3 pt-2">
        <Text role="heading" variant="title" style={getScriptStyle(note.title)}>
          {note.title}
        </Text>
        {detailsText}
        <View className="flex-row items-center gap-1.5">
          <Icon icon={Users} color="muted-foreground" size={14} />
          <Text variant="caption" color="muted-foreground" className="shrink">
            {t('header.readOnly', { name: note.ownerName })}
          </Text>
        </View>
      </View>
    );
  }
  return (
    <View className="px-5 pb-0.5">
      <Pressable
        role="button"
        aria-label={t('header.editTitle', { title: note.title })}
        onPress={() => onOpenSheet('title')}
        className="min-h-11 justify-end active:opacity-60"
      >
        <Text variant="title" numberOfLines={maxTitleLineCount} style={getScriptStyle(note.title)}>
          {note.title}
        </Text>
      </Pressable>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <View className="shrink pt-1">{detailsText}</View>
        <View className="max-w-full flex-row items-center gap-1.5 pt-1">
          {note.teamId !== null && (
            <View accessible role="img" aria-label={t('header.inTeam')}>
              <Icon icon={Users} color="muted-foreground" size={16} />
            </View>
          )}
          {note.shareLink && (
            <View accessible role="img" aria-label={t('header.hasLink')}>
              <Icon icon={Link} color="muted-foreground" size={16} />
            </View>
          )}
          <TagsButton tags={note.tags} onPress={() => onOpenSheet('tags')} />
          <Chip
            label={t('tags.short')}
            accessibilityLabel={t('tags.add')}
            icon={Plus}
            variant="accent"
            size="small"
            onPress={() => onOpenSheet('tags')}
          />
        </View>
      </View>
    </View>
  );
}
