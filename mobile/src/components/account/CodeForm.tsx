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

export function CodeForm({ codeRequest, isResending, onResend, onChangeEmail, onSignedIn }: CodeFormProps): ReactNode {
  const { email, isThrottled, resendAt } = codeRequest;
  const { t } = useTranslation();
  const services = useServices();
  const showApiError = useApiErrorToast();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<'incomplete' | 'incorrect' | 'expired' | null>(null);

  const verification = useMutation({
    mutationFn: (enteredCode: string) => verifyCode(services, email, enteredCode),
    onSuccess() {
      onSignedIn();
      showToast({ tone: 'success', message: t('account.signedInAs', { email }) });
    },
    onError(error) {
      if (isApiError(error, 'invalid_code')) setCodeError('incorrect');
      else if (isApiError(error, 'code_expired')) setCodeError('expired');
      else showApiError(error);
    },
  });

  function changeCode(enteredCode: string): void {
    if (verification.isPending) return;
    setCode(enteredCode);
    setCodeError(null);
    if (enteredCode.length === CODE_LENGTH) verification.mutate(enteredCode);
  }

  function submitCode(): void {
    if (code.length === CODE_LENGTH) verification.mutate(code);
    else setCodeError('incomplete');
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
