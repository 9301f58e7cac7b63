import type { CustomTextualRenderer } from '@native-html/render';
import { createContext, use } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { applyOpacity, colors } from '@/lib/colors';
import type { TextSpan } from '@/lib/highlights/spans';
import { clipRange, shiftRange } from '@/lib/highlights/textRange';
import type { SpanHandlers } from '@/providers/highlighting';
import type { Block } from '@/types/api';

export const BlockSpansContext = createContext<{
  block: Block;
  spans: TextSpan[];
  handlers: SpanHandlers;
} | null>(null);

// Only colors change, so that marking text never moves a line.
const styles = StyleSheet.create({
  highlighted: { color: colors.text, backgroundColor: applyOpacity(colors.note, 0.25) },
  selected: { color: colors.onAccent, backgroundColor: applyOpacity(colors.accentFill, 0.6) },
});

/** Renders one `<span>` of `getBlockHtml` as nested texts, which the platform hit-tests. */
const TextRunRenderer: CustomTextualRenderer = ({ TDefaultRenderer, ...props }) => {
  const context = use(BlockSpansContext);
  if (!context) throw new Error('TextRunRenderer must be rendered inside a BlockText.');
  const { block, spans, handlers } = context;
  const { attributes } = props.tnode;
  const runRange = { start: Number(attributes['data-start']), end: Number(attributes['data-end']) };

  function renderSpan(span: TextSpan) {
    const range = clipRange(shiftRange(span, -block.textStart), runRange);
    if (!range) return null;
    return (
      <Text
        key={span.start}
        // A pressable text is otherwise announced as a link.
        accessibilityRole="text"
        suppressHighlighting
        onPress={() => handlers.onPress(span)}
        onLongPress={() => handlers.onLongPress(span)}
        style={[span.isHighlighted && styles.highlighted, span.isSelected && styles.selected]}>
        {block.text.slice(range.start, range.end)}
      </Text>
    );
  }

  // The library types `userSelect` as any string, which React Native's `TextStyle` does not accept.
  return (
    <TDefaultRenderer {...props} style={props.style as TextStyle}>
      {spans.map(renderSpan)}
    </TDefaultRenderer>
  );
};

export default TextRunRenderer;
