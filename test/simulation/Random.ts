/** A seeded SplitMix32 generator. */
export class Random {
  constructor(private state: number) {}

  /** Returns an integer from 0 up to, and excluding, `limit`. */
  nextInteger(limit: number) {
    this.state = (this.state + 0x9e3779b9) | 0;
    let value = Math.imul(this.state ^ (this.state >>> 16), 0x21f0aaad);
    value = Math.imul(value ^ (value >>> 15), 0x735a2d97);
    return ((value ^ (value >>> 15)) >>> 0) % limit;
  }

  isChosen(percent: number) {
    return this.nextInteger(100) < percent;
  }

  /** Returns undefined for an empty list. */
  pickItem(items) {
    return items[this.nextInteger(Math.max(1, items.length))];
  }

  shuffleItems(items) {
    const remaining = [...items];
    return items.map(() => remaining.splice(this.nextInteger(remaining.length), 1)[0]);
  }
}
