import type { WritingDirection } from '@/lib/languages';
import type { LayoutDirection } from '@/types/services';

/** Only records the direction. The test restarts the app in place of the reload. */
export function createMemoryLayoutDirection(initialDirection: WritingDirection): LayoutDirection {
  let currentDirection = initialDirection;
  return {
    getDirection: () => currentDirection,
    async reloadWithDirection(direction) {
      currentDirection = direction;
    },
  };
}
