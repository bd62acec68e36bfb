import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

/**
 * Intercepts removal of the screen (header button, Android back, swipe) while `hasChanges` is true.
 * Render `<DiscardChangesSheet guard={guard} />`, and call `guard.allowLeaving()` after a save,
 * before navigating.
 * @param {boolean} hasChanges
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeavingAllowedRef = useRef(false);

  // An intercepted action is marked as seen by this screen, so dispatching it again succeeds.
  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowLeaving() {
    isLeavingAllowedRef.current = true;
  }

  function keepEditing() {
    setBlockedAction(null);
  }

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return { isConfirming: blockedAction !== null, allowLeaving, keepEditing, discardChanges };
}
