import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

const TITLE_WIDTH_CLASS_NAMES = ['w-1/2', 'w-2/3', 'w-2/5'];

export function NoteListSkeleton(): ReactElement {
  const { t } = useTranslation('notes');
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-2.5 pt-4">
      <Skeleton className="ml-1 h-4 w-16" />
      {TITLE_WIDTH_CLASS_NAMES.map(widthClassName => (
        <Card key={widthClassName} className="gap-2.5">
          <Skeleton className={`h-5 ${widthClassName}`} />
          <Skeleton className="h-3.5 w-full" />
          <Skeleton className="h-3.5 w-4/5" />
          <Skeleton className="h-3.5 w-24" />
        </Card>
      ))}
    </View>
  );
}
