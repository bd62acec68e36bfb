import { useEffect } from 'react';

import { CALL_ENDINGS } from '../../constants/callTexts';
import { dismissEndedCall } from '../../services/calls';
import { useCallStore } from '../../stores/callStore';
import { Column } from '../ui/Column';
import { CallBar } from './CallBar';
import { CallScreen } from './CallScreen';

const ENDING_DURATION_MS = 3000;

/** Shows the current call over `children`, or as a bar above them. */
export function CallHost({ children }) {
  const call = useCallStore((state) => state.call);
  const isExpanded = call !== null && !call.isMinimized;
  const ending = CALL_ENDINGS[call?.endReason];

  useEffect(() => {
    if (!ending || ending.retryLabel) return undefined;
    const timerId = setTimeout(dismissEndedCall, ENDING_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [ending]);

  return (
    <>
      <Column flex collapsable={false} aria-hidden={isExpanded}>
        {call?.isMinimized ? <CallBar call={call} /> : null}
        <Column flex>{children}</Column>
      </Column>
      {isExpanded ? <CallScreen call={call} /> : null}
    </>
  );
}
