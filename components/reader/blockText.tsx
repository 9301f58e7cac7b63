import { RenderHTMLSource } from '@native-html/render';
import { getBlockHtml } from '@/lib/blockHtml';
import { MAX_CONTENT_WIDTH } from '@/lib/layout';
import type { Block } from '@/types/api';

/** The text of one block, with no spacing or decoration. It needs a `RichTextProvider` above it. */
export default function BlockText({ block }: { block: Block }) {
  // `contentWidth` is required, but it only sizes images, which a block's HTML never has.
  return (
    <RenderHTMLSource source={{ html: getBlockHtml(block) }} contentWidth={MAX_CONTENT_WIDTH} />
  );
}
