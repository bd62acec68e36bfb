import { useEffect, useEffectEvent } from 'react';

import { subscribeToFrames } from '../services/socket/socket';

/** Calls `listener(data)` for each frame of `type` while the component is mounted. */
export function useSocketFrames(type, listener) {
  const handleFrame = useEffectEvent(listener);

  useEffect(() => subscribeToFrames(type, (data) => handleFrame(data)), [type]);
}
