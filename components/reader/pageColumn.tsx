import { View, type ViewProps } from 'react-native';
import { mergeClassNames } from '@/lib/classNames';
import { MAX_CONTENT_WIDTH } from '@/lib/layout';

/** The centered column that bounds the length of a line. */
export default function PageColumn({ className, style, ...viewProps }: ViewProps) {
  return (
    <View
      className={mergeClassNames('w-full self-center px-gutter', className)}
      style={[{ maxWidth: MAX_CONTENT_WIDTH }, style]}
      {...viewProps}
    />
  );
}
