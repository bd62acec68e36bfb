import { router } from 'expo-router';

import { AvailableContactForm } from '../../components/auth/AvailableContactForm';
import { BrandHero } from '../../components/auth/BrandHero';
import { IntroText } from '../../components/auth/IntroText';
import { Screen } from '../../components/ui/Screen';
import { Typography } from '../../components/ui/Typography';
import { useAdapters } from '../../context/AdaptersContext';
import { requestSignInCode } from '../../services/api/auth';

async function sendCode(identifier) {
  const { resendAfterSeconds } = await requestSignInCode(identifier);
  router.push({ pathname: '/verify', params: { identifier, resendAfterSeconds } });
}

export default function SignInScreen() {
  const { SignInShortcuts } = useAdapters();

  return (
    <Screen>
      <BrandHero />
      <IntroText title="Sign in">We’ll send you a six-digit code.</IntroText>
      <AvailableContactForm onSubmit={sendCode} />
      <Typography variant="caption" color="mutedText" align="center">
        New here? You can create or join a workshop next.
      </Typography>
      {SignInShortcuts ? <SignInShortcuts /> : null}
    </Screen>
  );
}
