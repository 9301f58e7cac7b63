import { View } from 'react-native';
import Header from '@/components/header';
import ChapterSkeleton from '@/components/reader/chapterSkeleton';
import TitleSkeleton from '@/components/reader/titleSkeleton';
import Screen from '@/components/screen';
import CoverSkeleton from '@/components/spread/coverSkeleton';
import { useSpreadGeometry } from '@/hooks/spread/useSpreadGeometry';
import { useWritingDirection } from '@/hooks/useLanguage';
import type { PositionController } from '@/types/reader';

/** The screen while the case loads, in the shape of the page at `position`. */
export default function ReaderSkeleton({ position }: { position: PositionController }) {
  const geometry = useSpreadGeometry();
  const direction = useWritingDirection();
  const isFirstChapter = position.chapterIndex === 0;

  if (geometry && isFirstChapter && position.getOffset() === 0) {
    return (
      <Screen>
        <View className="flex-1">
          <View className="absolute inset-x-0 top-0 z-10">
            <Header />
          </View>
          <CoverSkeleton
            geometry={geometry}
            direction={direction}
            pagesPerSpread={geometry.columnCount}
          />
        </View>
      </Screen>
    );
  }
  return (
    <Screen>
      <Header />
      {!geometry && isFirstChapter ? <TitleSkeleton /> : <ChapterSkeleton />}
    </Screen>
  );
}
