/** A seeded Park-Miller generator, so a generated journal is reproducible. */
export class SeededRandom {
  private uuidCount = 0;

  constructor(private state: number) {}

  /** Returns a number from 0 up to 1. */
  getFraction(): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return this.state / 2_147_483_647;
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.getInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('items is empty');
    return item;
  }

  createUuid(): string {
    this.uuidCount += 1;
    const prefix = this.getInteger(0, 0xffff_ffff)
      .toString(16)
      .padStart(8, '0');
    return `${prefix}-0000-4000-8000-${this.uuidCount.toString(16).padStart(12, '0')}`;
  }
}
