import { router } from 'expo-router';

import { ActionButton } from '../ui/ActionButton';
import { ScreenFooter } from '../ui/ScreenFooter';

export function BookVisitFooter({ label }) {
  return (
    <ScreenFooter>
      <ActionButton
        icon="calendar-outline"
        label={label}
        onPress={() => router.navigate('/my/book')}
      />
    </ScreenFooter>
  );
}
