import { useMutation, useQuery } from '@tanstack/react-query';

import { Chip } from '../src/components/ui/Chip';
import { Column } from '../src/components/ui/Column';
import { FieldMessage } from '../src/components/ui/FieldMessage';
import { Row } from '../src/components/ui/Row';
import { httpClient } from '../src/services/api/httpClient';
import { startSession } from '../src/services/session';
import { getErrorMessage } from '../src/utils/errors';

const POLL_INTERVAL_MS = 2000;

async function fetchDemoUsers() {
  const response = await httpClient.get('/dev/demo-users');
  return response.data;
}

async function startDemoSession(identifier) {
  const response = await httpClient.post('/dev/sessions', { identifier });
  await startSession(response.data);
}

export function DemoSignIn() {
  const { data: demoUsers } = useQuery({
    queryKey: ['demoUsers'],
    queryFn: fetchDemoUsers,
    // The app can load before the development server listens.
    refetchInterval: (query) => (query.state.data ? false : POLL_INTERVAL_MS),
  });
  const signIn = useMutation({ mutationFn: startDemoSession });
  if (!demoUsers?.length) return null;

  return (
    <Column gap="xs" align="center">
      <FieldMessage
        hint="Or try the demo workshop"
        error={signIn.error && getErrorMessage(signIn.error)}
      />
      <Row wrap justify="center">
        {demoUsers.map(({ identifier, name, role }) => (
          <Chip
            key={identifier}
            label={`${name.split(' ')[0]}, ${role}`}
            disabled={signIn.isPending}
            onPress={() => signIn.mutate(identifier)}
          />
        ))}
      </Row>
    </Column>
  );
}
