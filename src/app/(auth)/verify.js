import { Redirect, router, useLocalSearchParams } from 'expo-router';

import { CodeStep } from '../../components/auth/CodeStep';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { verifySignInCode } from '../../services/api/auth';
import { startSession } from '../../services/session';

export default function VerifyScreen() {
  const { identifier, resendAfterSeconds = 0 } = useLocalSearchParams();
  if (!identifier) return <Redirect href="/sign-in" />;

  async function verifyCode(code) {
    await startSession(await verifySignInCode(identifier, code));
  }

  return (
    <Screen header={<ScreenHeader title="Sign in" />}>
      <CodeStep
        identifier={identifier}
        resendAfterSeconds={Number(resendAfterSeconds)}
        onSubmit={verifyCode}
        onChangeContact={() => router.dismissTo('/sign-in')}
      />
    </Screen>
  );
}
