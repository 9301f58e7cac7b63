import type { BrowserContext } from '@playwright/test';
import type { TextProps } from 'react-native';

type Fiber = { memoizedProps: TextProps | null; return: Fiber | null };

/**
 * Scales text as a phone's system setting does. Chromium applies `text-size-adjust` only in mobile
 * emulation. `useWindowDimensions().fontScale` stays 1.
 */
export async function emulateFontScale(context: BrowserContext, fontScale: number): Promise<void> {
  await context.addInitScript((systemScale) => {
    // react-native-web writes neither scaling prop to the DOM, so they are read from React's tree.
    function getScale(fiber: Fiber | null): number {
      if (!fiber) return systemScale;
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(systemScale, maxFontSizeMultiplier);
      return getScale(fiber.return);
    }

    function scaleTextElements() {
      const elements = document.querySelectorAll<HTMLElement>('div[dir], h1, input');
      for (const element of Array.from(elements)) {
        const fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
          key.startsWith('__reactFiber')
        )?.[1];
        // A copy, such as the one that the share card is drawn from, keeps its original's scale.
        if (fiber) element.style.setProperty('text-size-adjust', `${getScale(fiber) * 100}%`);
      }
    }

    new MutationObserver(scaleTextElements).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
