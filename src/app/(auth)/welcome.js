import { router } from 'expo-router';

import { BrandHero } from '../../components/auth/BrandHero';
import { IntroText } from '../../components/auth/IntroText';
import { Column } from '../../components/ui/Column';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { TextButton } from '../../components/ui/TextButton';
import { Typography } from '../../components/ui/Typography';
import { useSession } from '../../hooks/useSession';
import { signOut } from '../../services/session';
import { formatPhone } from '../../utils/phone';

export default function WelcomeScreen() {
  const { account } = useSession();

  return (
    <Screen>
      <BrandHero />
      <IntroText title="Welcome">How would you like to start?</IntroText>
      <ListCard>
        <ListRow
          icon="storefront-outline"
          title="Create a workshop"
          subtitle="For owners. It takes a minute."
          onPress={() => router.push('/create-company')}
        />
        <ListRow
          icon="key-outline"
          title="Join with a code"
          subtitle="For clients and staff of a workshop."
          onPress={() => router.push('/join-company')}
        />
      </ListCard>
      <Column>
        <Typography variant="caption" color="mutedText" align="center">
          Signed in as {account?.email ?? formatPhone(account?.phone)}
        </Typography>
        <TextButton label="Manage account" onPress={() => router.navigate('/account')} />
        <TextButton label="Sign out" onPress={signOut} />
      </Column>
    </Screen>
  );
}
