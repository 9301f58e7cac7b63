import { View, type ViewProps } from 'react-native';
import { mergeClassNames } from '@/lib/classNames';
import { CONTENT_COLUMN_STYLE } from '@/lib/layout';

/** The centered column that bounds the length of a line. */
export default function PageColumn({ className, style, ...viewProps }: ViewProps) {
  return (
    <View
      className={mergeClassNames('px-gutter', className)}
      style={[CONTENT_COLUMN_STYLE, style]}
      {...viewProps}
    />
  );
}
