import { View } from 'react-native';

/** The mark between two sections of a story. */
export default function Ornament() {
  return (
    <View aria-hidden className="flex-row items-center justify-center gap-3 py-3">
      <View className="h-px w-12 bg-borderStrong" />
      <View className="size-1.5 rotate-45 bg-accent" />
      <View className="h-px w-12 bg-borderStrong" />
    </View>
  );
}
