import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import Text from '@/components/text';
import { useIsRightToLeft } from '@/hooks/useLanguage';
import { mergeClassNames } from '@/lib/classNames';
import { EMAIL_CODE_LENGTH, extractEmailCode } from '@/lib/emailCode';

const DIGIT_INDEXES = Array.from({ length: EMAIL_CODE_LENGTH }, (_, index) => index);
// iOS sends no touches to a fully transparent view, which would disable its paste menu.
const INPUT_OPACITY = 0.02;

/** One box per digit, beneath a single invisible field that takes typing, paste and autofill. */
export default function CodeInput({
  code,
  hasError,
  onChange,
}: {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}) {
  const { t } = useTranslation();
  // Digits run left to right in every language.
  const rowClassName = useIsRightToLeft() ? 'flex-row-reverse' : 'flex-row';
  return (
    <View>
      <View aria-hidden className={mergeClassNames('gap-2', rowClassName)}>
        {DIGIT_INDEXES.map((index) => (
          <View
            key={index}
            className={mergeClassNames(
              'min-h-[60px] flex-1 items-center justify-center rounded-cover border border-borderStrong bg-surface',
              index === code.length && 'border-text',
              hasError && 'border-accent'
            )}>
            <Text variant="numeral" language="en" maxFontSizeMultiplier={1.5}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      {/* It has no maxLength, which would cut a pasted "123 456" before its last digit. */}
      <TextInput
        aria-label={t('signIn.codeLabel')}
        value={code}
        onChangeText={(text) => onChange(extractEmailCode(text))}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        style={[StyleSheet.absoluteFill, { opacity: INPUT_OPACITY, color: 'transparent' }]}
      />
    </View>
  );
}
