import { Redirect, router, useLocalSearchParams } from 'expo-router';

import { CodeForm } from '../../components/auth/CodeForm';
import { IntroText } from '../../components/auth/IntroText';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { TextButton } from '../../components/ui/TextButton';
import { Typography } from '../../components/ui/Typography';
import { requestSignInCode, verifySignInCode } from '../../services/api/auth';
import { startSession } from '../../services/session';
import { formatPhone } from '../../utils/phone';

export default function VerifyScreen() {
  const { identifier, resendAfterSeconds = 0 } = useLocalSearchParams();
  if (!identifier) return <Redirect href="/sign-in" />;

  const isEmail = identifier.includes('@');

  async function verifyCode(code) {
    await startSession(await verifySignInCode(identifier, code));
  }

  return (
    <Screen header={<ScreenHeader title="Sign in" />}>
      <IntroText title="Enter your code">
        We sent it to{' '}
        <Typography variant="bodyStrong">
          {isEmail ? identifier : formatPhone(identifier)}
        </Typography>
      </IntroText>
      <CodeForm
        onSubmit={verifyCode}
        onResend={() => requestSignInCode(identifier)}
        resendAfterSeconds={Number(resendAfterSeconds)}
      />
      <TextButton
        label={isEmail ? 'Change e-mail' : 'Change number'}
        onPress={() => router.dismissTo('/sign-in')}
      />
    </Screen>
  );
}
