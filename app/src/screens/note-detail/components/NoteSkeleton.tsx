import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NavigationBar } from '../../../components/NavigationBar';
import { Skeleton } from '../../../components/Skeleton';

export function TranscriptSkeleton(): ReactElement {
  return (
    <View className="gap-3 px-5 py-4">
      <Skeleton className="h-3.5 w-full" />
      <Skeleton className="h-3.5 w-11/12" />
      <Skeleton className="h-3.5 w-2/3" />
    </View>
  );
}

export function NoteSkeleton(): ReactElement {
  return (
    <>
      <NavigationBar />
      <View className="px-4 pt-4">
        <Skeleton className="mx-1 h-7 w-3/5" />
        <Skeleton className="mx-1 my-4 h-4 w-1/2" />
        <Skeleton className="h-11 w-full" />
      </View>
      <TranscriptSkeleton />
    </>
  );
}
