import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isApiError } from '../../api/apiError';
import { useServices } from '../../contexts/ServicesContext';
import { CODE_LENGTH } from '../../domain/account/signInInput';
import { useApiErrorToast } from '../../hooks/useApiErrorToast';
import { type CodeRequest, verifyCode } from '../../services/account/authentication';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { showToast } from '../ToastHost';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';

interface CodeFormProps {
  codeRequest: CodeRequest;
  isResending: boolean;
  onResend(): void;
  onChangeEmail(): void;
  onSignedIn(): void;
}

function classifyCodeError(error: unknown): 'incorrect' | 'expired' | null {
  if (isApiError(error, 'invalid_code')) return 'incorrect';
  return isApiError(error, 'code_expired') ? 'expired' : null;
}

export function CodeForm({ codeRequest, isResending, onResend, onChangeEmail, onSignedIn }: CodeFormProps): ReactNode {
  const { email, isThrottled, resendAt } = codeRequest;
  const { t } = useTranslation();
  const services = useServices();
  const showApiError = useApiErrorToast();
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);

  const verification = useMutation({
    mutationFn: (enteredCode: string) => verifyCode(services, email, enteredCode),
    onSuccess() {
      onSignedIn();
      showToast({ tone: 'success', message: t('account.signedInAs', { email }) });
    },
    onError(error) {
      if (classifyCodeError(error) === null) showApiError(error);
    },
  });
  const codeError = isIncomplete ? 'incomplete' : classifyCodeError(verification.error);

  function changeCode(enteredCode: string): void {
    if (verification.isPending) return;
    setCode(enteredCode);
    setIsIncomplete(false);
    if (enteredCode.length === CODE_LENGTH) verification.mutate(enteredCode);
    else verification.reset();
  }

  function submitCode(): void {
    if (code.length === CODE_LENGTH) verification.mutate(code);
    else setIsIncomplete(true);
  }

  return (
    <>
      <AppText color="secondaryLabel">
        {t(isThrottled ? 'account.throttledCodeMessage' : 'account.codeMessage', { email })}
      </AppText>
      <CodeField code={code} errorMessage={codeError && t(`account.codeErrors.${codeError}`)} onChange={changeCode} />
      <ActionButton
        variant="primary"
        label={t('account.signIn')}
        isBusy={verification.isPending}
        onPress={submitCode}
      />
      <View>
        <ResendButton resendAt={resendAt} isBusy={isResending} onPress={onResend} />
        <ActionButton variant="plain" label={t('account.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}
