import { memo } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { getPathProgress } from '@/lib/strokeTiming';
import type { StrokeData } from '@/types/api';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function StrokePath({
  path: { d, color, strokeWidth, opacity, length },
  pathIndex,
  pathCount,
  traceProgress,
}: {
  path: StrokeData['paths'][number];
  pathIndex: number;
  pathCount: number;
  traceProgress: SharedValue<number>;
}) {
  const animatedProps = useAnimatedProps(() => {
    const pathProgress = getPathProgress(traceProgress.get(), pathIndex, pathCount);
    return {
      strokeDashoffset: length * (1 - pathProgress),
      // A dash of zero length would still show its round cap as a dot.
      strokeOpacity: pathProgress > 0 ? opacity : 0,
    };
  });
  return (
    <AnimatedPath
      d={d}
      stroke={color}
      strokeWidth={strokeWidth}
      strokeDasharray={[length, length]}
      animatedProps={animatedProps}
    />
  );
}

/** Draws the paths in order, on the UI thread, as `traceProgress` goes from 0 to 1. */
function StrokeDrawing({
  strokeData: { width, height, paths },
  traceProgress,
}: {
  strokeData: StrokeData;
  traceProgress: SharedValue<number>;
}) {
  return (
    <Svg testID="stroke-drawing" width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {paths.map((path, pathIndex) => (
          <StrokePath
            key={pathIndex}
            path={path}
            pathIndex={pathIndex}
            pathCount={paths.length}
            traceProgress={traceProgress}
          />
        ))}
      </G>
    </Svg>
  );
}

export default memo(StrokeDrawing);
