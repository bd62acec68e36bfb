import { router, Stack } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAccess } from '../../hooks/useAccess';
import { useSession } from '../../hooks/useSession';

export default function AccountLayout() {
  const { isStaff } = useAccess();
  const userId = useSession().user?.id;
  const [initialUserId] = useState(userId);
  const hasChangedCompany = Boolean(userId) && userId !== initialUserId;

  // Navigation follows the render, because the root guards must admit the new role first.
  useEffect(() => {
    if (hasChangedCompany) router.dismissTo(isStaff ? '/' : '/welcome');
  }, [hasChangedCompany, isStaff]);

  return <Stack screenOptions={{ headerShown: false }} />;
}
