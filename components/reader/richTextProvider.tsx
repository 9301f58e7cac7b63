import { RenderHTMLConfigProvider, TRenderEngineProvider } from '@native-html/render';
import { useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import TextRunRenderer from '@/components/highlights/textRunRenderer';
import { getBlockStyles } from '@/lib/blockHtml';
import { FONT_ASSETS } from '@/lib/fonts';
import { getWritingDirection } from '@/lib/languages';
import type { PageStyle } from '@/lib/pageStyle';

const FONT_FAMILIES = Object.keys(FONT_ASSETS);
// As in `Text`: on iOS, `left` is the start of the layout.
const START_ALIGNMENT = Platform.OS === 'ios' ? ('left' as const) : undefined;
const RENDERERS = { span: TextRunRenderer };

/** Builds the one HTML render engine that every `BlockText` below it shares. */
export default function RichTextProvider({
  pageStyle,
  children,
}: {
  pageStyle: PageStyle;
  children: ReactNode;
}) {
  const { language } = pageStyle;
  const blockStyles = useMemo(() => getBlockStyles(pageStyle), [pageStyle]);
  const textProps = useMemo(
    () => ({
      accessibilityLanguage: language,
      style: { writingDirection: getWritingDirection(language), textAlign: START_ALIGNMENT },
    }),
    [language]
  );
  return (
    <TRenderEngineProvider
      {...blockStyles}
      systemFonts={FONT_FAMILIES}
      enableUserAgentStyles={false}
      enableCSSInlineProcessing={false}>
      <RenderHTMLConfigProvider defaultTextProps={textProps} renderers={RENDERERS}>
        {children}
      </RenderHTMLConfigProvider>
    </TRenderEngineProvider>
  );
}
