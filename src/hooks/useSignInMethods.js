import { QueryClient, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { fetchSignInMethods } from '../services/api/auth';
import { queryClient } from '../services/queryClient';

export function useSignInMethods() {
  // Sign-out clears the shared client while sign-in mounts, which would cancel this query.
  const [client] = useState(
    () => new QueryClient({ defaultOptions: queryClient.getDefaultOptions() }),
  );

  // Only a mounted client refetches on reconnect.
  useEffect(() => {
    client.mount();
    return () => client.unmount();
  }, [client]);

  return useQuery({ queryKey: ['signInMethods'], queryFn: fetchSignInMethods }, client);
}
