import type { ReactNode } from 'react';
import { View } from 'react-native';
import CoverImage from '@/components/case/coverImage';

/** The cover in the leading half, beside `children`. Without `coverUrl`, they fill the width. */
export default function CoverColumns({
  coverUrl,
  children,
}: {
  coverUrl: string | undefined;
  children: ReactNode;
}) {
  return (
    <View className="flex-1 flex-row">
      {!!coverUrl && (
        <View testID="cover-column" className="flex-1">
          <CoverImage url={coverUrl} />
        </View>
      )}
      <View className="flex-1">{children}</View>
    </View>
  );
}
