import { Redirect, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OTP_LENGTH } from '../../../functions/domain/accounts.js';
import { SECOND_MS } from '../../../functions/domain/durations.js';
import { formatPhoneNumber, normalizePhoneNumber } from '../../../functions/domain/phone.js';
import { Button, Row, Screen, ScrollBody, Text, TextLink } from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useNow } from '../../hooks/useNow.js';
import { getServerNow } from '../../services/serverClock.js';
import { formatTimer } from '../../utils/formatDate.js';
import { navigateBack } from '../../utils/navigation.js';
import { CodeInput } from './CodeInput.js';
import { ChooseProfileStep } from './family/ChooseProfileStep.js';
import { useSignInActions } from './queries.js';

function getResendTimeMs(resendAfterSeconds) {
  return getServerNow().getTime() + resendAfterSeconds * SECOND_MS;
}

function ResendLink({ phone, initialDelaySeconds, onResent }) {
  const { t } = useTranslation();
  const { requestCode } = useSignInActions();
  const [resendTimeMs, setResendTimeMs] = useState(() => getResendTimeMs(initialDelaySeconds));
  const remainingMs = resendTimeMs - useNow(SECOND_MS);

  async function resendCode() {
    setResendTimeMs(getResendTimeMs(await requestCode(phone)));
    onResent();
  }

  const resendAction = useAction(resendCode, { successMessage: t('accounts.codeResent') });
  return (
    <TextLink
      label={remainingMs > 0 ? t('accounts.resendIn', { time: formatTimer(remainingMs) }) : t('accounts.resend')}
      isDisabled={remainingMs > 0 || resendAction.isPending}
      onPress={resendAction.run}
    />
  );
}

export function VerifyCodeScreen() {
  const { t } = useTranslation();
  const { digits, resendAfterSeconds = 0 } = useLocalSearchParams();
  const phone = normalizePhoneNumber(`+${digits}`);
  const { verifyCode } = useSignInActions();
  const codeInputRef = useRef(null);
  const [code, setCode] = useState('');
  const [isVerified, setIsVerified] = useState(false);
  const [profileChoice, setProfileChoice] = useState(null);

  async function submitCode(enteredCode) {
    setProfileChoice(await verifyCode(phone, enteredCode));
    setIsVerified(true);
  }

  const verifyAction = useAction(submitCode, { hasInlineError: true });

  function handleTextChange(text) {
    setCode(text);
    verifyAction.clearError();
  }

  if (!phone) {
    return <Redirect href="/sign-in" />;
  }
  if (profileChoice) {
    return <ChooseProfileStep phone={phone} {...profileChoice} />;
  }
  const verifyButton = (
    <Button
      label={t('accounts.verify')}
      onPress={() => verifyAction.run(code)}
      isDisabled={code.length < OTP_LENGTH}
      isLoading={verifyAction.isPending || isVerified}
    />
  );

  return (
    <Screen
      title={t('accounts.enterCode')}
      subtitle={formatPhoneNumber(phone)}
      hasOfflineBanner={false}
      footer={verifyButton}
    >
      <ScrollBody gap="lg">
        <Text variant="bodyLarge" color="textSecondary">
          {t('accounts.codeSent')}
        </Text>
        <CodeInput
          ref={codeInputRef}
          label={t('accounts.code')}
          digitCount={OTP_LENGTH}
          errorMessage={verifyAction.errorMessage}
          onTextChange={handleTextChange}
          onFilled={verifyAction.run}
        />
        <Row justify="space-between" canWrap>
          <ResendLink
            phone={phone}
            initialDelaySeconds={Number(resendAfterSeconds)}
            onResent={() => codeInputRef.current?.clear()}
          />
          <TextLink label={t('accounts.changeNumber')} onPress={navigateBack} />
        </Row>
      </ScrollBody>
    </Screen>
  );
}
