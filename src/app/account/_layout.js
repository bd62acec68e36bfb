import { router, Stack } from 'expo-router';
import { useEffect, useState } from 'react';

import { useSession } from '../../hooks/useSession';
import { getHomePath } from '../../services/homePath';

export default function AccountLayout() {
  const userId = useSession().user?.id;
  const [initialUserId] = useState(userId);
  const hasChangedCompany = Boolean(userId) && userId !== initialUserId;

  // Navigation follows the render, because the root guards must admit the new role first.
  useEffect(() => {
    if (hasChangedCompany) router.dismissTo(getHomePath());
  }, [hasChangedCompany]);

  return <Stack screenOptions={{ headerShown: false }} />;
}
