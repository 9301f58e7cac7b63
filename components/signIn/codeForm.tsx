import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/button';
import FieldError from '@/components/fieldError';
import CodeInput from '@/components/signIn/codeInput';
import Text from '@/components/text';
import {
  isFieldError,
  useRequestEmailCode,
  useVerifyEmailCode,
} from '@/hooks/signIn/useEmailSignIn';
import { useResendTimer } from '@/hooks/signIn/useResendTimer';
import { EMAIL_CODE_LENGTH } from '@/lib/emailCode';
import { showToast } from '@/lib/toast';

export default function CodeForm({ email, onSignedIn }: { email: string; onSignedIn: () => void }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verification = useVerifyEmailCode(email);
  const codeRequest = useRequestEmailCode();
  const { remainingSeconds, restartTimer } = useResendTimer();

  function submitCode(completeCode: string) {
    verification.mutate(completeCode, {
      onSuccess: onSignedIn,
      // A code that the server never checked stays, so that the button can send it again.
      onError: (error) => isFieldError(error) && setCode(''),
    });
  }

  function changeCode(nextCode: string) {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === EMAIL_CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode() {
    codeRequest.mutate(email, {
      onSuccess: () => {
        restartTimer();
        changeCode('');
        showToast(t('signIn.codeResent'));
      },
    });
    if (verification.isError) verification.reset();
  }

  return (
    <View className="gap-3">
      <View className="items-start gap-1 pb-2">
        <Text role="heading" variant="title">
          {t('signIn.codeTitle')}
        </Text>
        <Text color="textMuted" className="max-w-full">
          {t('signIn.codeMessage', { email })}
        </Text>
      </View>
      <CodeInput code={code} hasError={!!verification.fieldError} onChange={changeCode} />
      <FieldError message={verification.fieldError ?? codeRequest.fieldError} />
      <Button
        label={t('signIn.submitCode')}
        isDisabled={code.length < EMAIL_CODE_LENGTH}
        isBusy={verification.isPending}
        className="mt-1"
        onPress={() => submitCode(code)}
      />
      {remainingSeconds > 0 ? (
        <View className="min-h-11 justify-center">
          <Text color="textMuted" className="text-center">
            {t('signIn.resendTimer', { seconds: remainingSeconds })}
          </Text>
        </View>
      ) : (
        <Button
          label={t('signIn.resendCode')}
          variant="link"
          isBusy={codeRequest.isPending}
          onPress={resendCode}
        />
      )}
    </View>
  );
}
