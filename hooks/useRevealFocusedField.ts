import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

/**
 * Keeps the focused field above the keyboard, with as much as fits of what follows it.
 * `contentRef` is for the scroll view's only child. The field stays `topMargin` below the top.
 */
export function useRevealFocusedField(topMargin: number) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedField(): void {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    // The scroll view clamps the position, so a short form scrolls to its end.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_, fieldTop) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, fieldTop - topMargin) })
    );
  }

  // iOS resizes the layout before `Keyboard.isVisible()` is true, and Android after it.
  const handleKeyboardShown = useEffectEvent(revealFocusedField);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  return { scrollRef, contentRef, revealFocusedField };
}
