import { useRef, useState } from 'react';
import { useShowToast } from '@/contexts/ToastContext';
import { describeError } from '@/services/describeError';
import { CancelledError } from '@/services/errors';

type Action<Arguments extends unknown[]> = [
  runAction: (...actionArguments: Arguments) => Promise<void>,
  isRunning: boolean,
];

/**
 * Makes an event handler of an async `action`. The handler ignores calls while
 * `action` runs, so a double tap runs it once, and shows a failure as a toast.
 */
export function useAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>
): Action<Arguments> {
  const showToast = useShowToast();
  // State updates too late for a second call in the same frame.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      if (!(error instanceof CancelledError))
        showToast({ status: 'error', ...describeError(error) });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
