import { useEffect, useRef } from 'react';

interface Cancellation {
  /** Returns the signal for a new task. */
  createSignal: () => AbortSignal;
  abortTask: () => void;
}

/** Cancels the latest task on request, and when the component unmounts. */
export function useCancellation(): Cancellation {
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    createSignal() {
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    abortTask: () => controllerRef.current?.abort(),
  };
}
