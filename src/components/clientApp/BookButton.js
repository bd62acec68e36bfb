import { router } from 'expo-router';

import { useAccess } from '../../hooks/useAccess';
import { ActionButton } from '../ui/ActionButton';

export function BookButton({ label = 'Book' }) {
  const { hasSection } = useAccess();
  if (!hasSection('schedule')) return null;

  return (
    <ActionButton
      label={label}
      icon="calendar-outline"
      onPress={() => router.navigate('/my/book')}
    />
  );
}
