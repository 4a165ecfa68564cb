import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../../api/apiError';
import { useServices } from '../../contexts/ServicesContext';
import { parseEmail } from '../../domain/account/signInInput';
import { useApiErrorToast } from '../../hooks/useApiErrorToast';
import { type CodeRequest, requestCode } from '../../services/account/authentication';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { showToast } from '../ToastHost';
import { CodeForm } from './CodeForm';

/** Asks for an e-mail address, then for the code that was sent to it. It closes itself once signed in. */
export function SignInSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const showApiError = useApiErrorToast();
  const [emailText, setEmailText] = useState('');
  const [isEmailInvalid, setIsEmailInvalid] = useState(false);
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);

  const codeDelivery = useMutation({
    mutationFn: (email: string) => requestCode(services, email, i18n.language),
    onSuccess(newRequest) {
      if (codeRequest && !newRequest.isThrottled) showToast({ tone: 'success', message: t('account.resent') });
      setCodeRequest(newRequest);
    },
    onError(error) {
      if (isApiError(error, 'invalid_request')) setIsEmailInvalid(true);
      else showApiError(error);
    },
  });

  function changeEmailText(text: string): void {
    setEmailText(text);
    setIsEmailInvalid(false);
  }

  function submitEmail(): void {
    const email = parseEmail(emailText);
    if (email === null) setIsEmailInvalid(true);
    else if (!codeDelivery.isPending) codeDelivery.mutate(email);
  }

  return (
    <Sheet
      title={t(codeRequest ? 'account.codeTitle' : 'account.signInTitle')}
      closesOnBackdropPress={emailText === ''}
      onClose={onClose}
    >
      {codeRequest ? (
        <CodeForm
          // A new code starts with an empty form.
          key={codeRequest.resendAt}
          codeRequest={codeRequest}
          isResending={codeDelivery.isPending}
          onResend={submitEmail}
          onChangeEmail={() => setCodeRequest(null)}
          onSignedIn={onClose}
        />
      ) : (
        <>
          <AppText color="secondaryLabel">{t('account.signInMessage')}</AppText>
          <TextField
            label={t('account.email')}
            value={emailText}
            errorMessage={isEmailInvalid ? t('account.invalidEmail') : null}
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            enterKeyHint="send"
            submitBehavior="submit"
            onChangeText={changeEmailText}
            onSubmitEditing={submitEmail}
          />
          <ActionButton
            variant="primary"
            label={t('account.sendCode')}
            isBusy={codeDelivery.isPending}
            onPress={submitEmail}
          />
        </>
      )}
    </Sheet>
  );
}
