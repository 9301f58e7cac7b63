import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import Button from '@/components/button';
import FieldError from '@/components/fieldError';
import Text from '@/components/text';
import { useRequestEmailCode } from '@/hooks/signIn/useEmailSignIn';
import { mergeClassNames } from '@/lib/classNames';
import { colors } from '@/lib/colors';
import { getFontStyle, TEXT_VARIANTS } from '@/lib/typography';

export default function EmailForm({
  initialEmail,
  onCodeSent,
}: {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}) {
  const { t } = useTranslation();
  const [email, setEmail] = useState(initialEmail);
  const codeRequest = useRequestEmailCode();

  function changeEmail(text: string) {
    setEmail(text);
    if (codeRequest.isError) codeRequest.reset();
  }

  function submitEmail() {
    if (codeRequest.isPending) return;
    codeRequest.mutate(email.trim(), { onSuccess: (_, address) => onCodeSent(address) });
  }

  return (
    <View className="gap-2">
      <Text aria-hidden variant="caption" className="self-start">
        {t('signIn.emailLabel')}
      </Text>
      <TextInput
        aria-label={t('signIn.emailLabel')}
        value={email}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
        submitBehavior="submit"
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance="dark"
        placeholder={t('signIn.emailPlaceholder')}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        className={mergeClassNames(
          'min-h-[52px] rounded-card border bg-surface px-4 py-2',
          codeRequest.fieldError ? 'border-accent' : 'border-borderStrong'
        )}
        // An address is in Latin letters, whatever the language of the interface.
        style={[
          getFontStyle('sans', 'en'),
          {
            fontSize: TEXT_VARIANTS.body.fontSize,
            color: colors.text,
            writingDirection: 'ltr',
            textAlign: 'left',
          },
        ]}
      />
      <FieldError message={codeRequest.fieldError} />
      <Button
        label={t('signIn.sendCode')}
        isBusy={codeRequest.isPending}
        className="mt-1"
        onPress={submitEmail}
      />
      <Text variant="caption" className="pt-1 text-center">
        {t('signIn.emailHint')}
      </Text>
    </View>
  );
}
