import type { BackButton } from '@/adapters/device';

/** `emitPress` calls the latest listener, as Android does. */
export function createFakeBackButton(): BackButton & { emitPress(): void } {
  let listeners: (() => void)[] = [];
  return {
    addListener(listener) {
      listeners.push(listener);
      return () => {
        listeners = listeners.filter(other => other !== listener);
      };
    },
    emitPress: () => listeners.at(-1)?.(),
  };
}
