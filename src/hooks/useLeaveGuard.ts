import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

interface LeaveGuard {
  /** The person tried to leave: ask them. */
  asking: boolean;
  stay(): void;
  /** Lifts the guard and goes where they were going. */
  leave(): void;
  /** Lifts the guard, before the screen navigates by itself. */
  lift(): void;
}

/** Holds back, swipe and close while leaving would lose something. */
export function useLeaveGuard(atRisk: boolean): LeaveGuard {
  const [blocked, setBlocked] = useState<{ repeat(): void } | null>(null);
  const [lifted, setLifted] = useState(false);
  const disable = usePreventRemove(atRisk && !lifted, ({ repeat }) => setBlocked({ repeat }));
  return {
    asking: blocked !== null,
    stay: () => setBlocked(null),
    leave() {
      setLifted(true);
      blocked?.repeat();
    },
    lift() {
      setLifted(true);
      disable();
    },
  };
}
