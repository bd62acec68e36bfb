import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { CodeStep } from '../../components/auth/CodeStep';
import { ContactForm } from '../../components/auth/ContactForm';
import { IntroText } from '../../components/auth/IntroText';
import { SettingsScreen } from '../../components/settings/SettingsScreen';
import { postContact } from '../../services/api/account';
import { requestSignInCode } from '../../services/api/auth';
import { updateProfile } from '../../services/session';
import { showToast } from '../../stores/toastStore';

const CONTACT_NAMES = { phone: 'phone number', email: 'e-mail address' };

export default function AddContactScreen() {
  const { method } = useLocalSearchParams();
  const [codeRequest, setCodeRequest] = useState(null);
  if (!Object.hasOwn(CONTACT_NAMES, method)) return <Redirect href="/account" />;

  async function sendCode(identifier) {
    const { resendAfterSeconds } = await requestSignInCode(identifier);
    setCodeRequest({ identifier, resendAfterSeconds });
  }

  return (
    <SettingsScreen title="Add a contact">
      {codeRequest ? (
        <VerificationStep {...codeRequest} onChangeContact={() => setCodeRequest(null)} />
      ) : (
        <>
          <IntroText title={`Your ${CONTACT_NAMES[method]}`}>
            We’ll send it a six-digit code. After that you can sign in with it too.
          </IntroText>
          <ContactForm methods={[method]} onSubmit={sendCode} />
        </>
      )}
    </SettingsScreen>
  );
}

function VerificationStep({ identifier, ...stepProps }) {
  async function verifyCode(code) {
    await updateProfile(() => postContact(identifier, code));
    showToast('Contact verified');
    router.dismissTo('/account');
  }

  return <CodeStep identifier={identifier} onSubmit={verifyCode} {...stepProps} />;
}
