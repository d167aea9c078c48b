/** A seeded pseudorandom number generator (Mulberry32). */
export class Random {
  constructor(private state: number) {}

  /** Returns a number in [minimum, maximum). */
  nextFloat(minimum = 0, maximum = 1): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return minimum + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (maximum - minimum);
  }

  pickElement<Element>(elements: readonly [Element, ...Element[]]): Element {
    return elements[Math.floor(this.nextFloat(0, elements.length))] ?? elements[0];
  }
}
