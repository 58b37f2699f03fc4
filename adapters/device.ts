export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export interface Clock {
  getNow(): Date;
}

/** Android's system back button or gesture. */
export interface BackButton {
  /** The latest `listener` consumes each press. Returns its remove function. */
  addListener(listener: () => void): () => void;
}
