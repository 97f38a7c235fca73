import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../../components/Icon';
import { NoteCard } from '../../../components/NoteCard';
import { Text } from '../../../components/Text';
import type { LocalNote } from '../../../database/types';
import { useServices } from '../../../services/ServicesProvider';

interface NoteRowProps {
  note: LocalNote;
  onOpenMenu(note: LocalNote): void;
  onDelete(note: LocalNote): void;
}

export const NoteRow = memo(function NoteRowView({
  note,
  onOpenMenu,
  onDelete,
}: NoteRowProps): ReactElement {
  const { t } = useTranslation(['notes', 'common']);
  const navigation = useNavigation();
  const { haptics } = useServices();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  // The list reuses this component for other notes.
  useEffect(() => {
    swipeableRef.current?.reset();
    setIsSwiped(false);
  }, [note.id]);

  function openNote(): void {
    if (isSwiped) {
      return;
    }
    if (note.isRecording) {
      navigation.navigate('Recorder');
    } else {
      navigation.navigate('NoteDetail', { noteId: note.id });
    }
  }

  function openMenu(): void {
    haptics.trigger('selection');
    onOpenMenu(note);
  }

  function runSwipeAction(action: (note: LocalNote) => void): void {
    swipeableRef.current?.close();
    action(note);
  }

  function renderSwipeActions(): ReactElement {
    return (
      <View className="w-40 flex-row gap-2 pl-2">
        {isSwiped && (
          <>
            <SwipeAction
              icon={Ellipsis}
              label={t('card.options')}
              onPress={() => runSwipeAction(onOpenMenu)}
            />
            <SwipeAction
              icon={Trash}
              label={t('common:delete')}
              isDestructive
              onPress={() => runSwipeAction(onDelete)}
            />
          </>
        )}
      </View>
    );
  }

  return (
    <View className="pb-2.5">
      <Swipeable
        ref={swipeableRef}
        enabled={!note.isRecording}
        overshootRight={false}
        renderRightActions={renderSwipeActions}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
      >
        <NoteCard
          note={note}
          dateStyle="time"
          onPress={openNote}
          onLongPress={note.isRecording ? undefined : openMenu}
        />
      </Swipeable>
    </View>
  );
});

interface SwipeActionProps {
  icon: LucideIcon;
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

function SwipeAction({ icon, label, isDestructive, onPress }: SwipeActionProps): ReactElement {
  const color = isDestructive ? 'on-primary' : 'foreground';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`flex-1 items-center justify-center gap-1 rounded-card active:opacity-70 ${isDestructive ? 'bg-recording' : 'bg-input-background'}`}
    >
      <Icon icon={icon} color={color} />
      <Text variant="tab" weight="semibold" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
