import { useRef, useState } from 'react';

import { toAppError, type AppError } from '@/lib/errors';

export interface Action {
  busy: boolean;
  error: AppError | null;
  /** Never rejects: a failure lands in `error`. A call made while one is under way is ignored. */
  run(work: () => Promise<unknown>): Promise<void>;
}

/** The state of a button that does slow work which may fail. */
export function useAction(): Action {
  const [state, setState] = useState<Omit<Action, 'run'>>({ busy: false, error: null });
  const underWay = useRef(false);
  const run = async (work: () => Promise<unknown>): Promise<void> => {
    if (underWay.current) return;
    underWay.current = true;
    setState({ busy: true, error: null });
    try {
      await work();
      setState({ busy: false, error: null });
    } catch (error) {
      setState({ busy: false, error: toAppError(error) });
    }
    underWay.current = false;
  };
  return { ...state, run };
}
