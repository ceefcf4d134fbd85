/** Lets background work yield the link to what is on screen. */
export class Traffic {
  private urgent = 0;
  private waiting: (() => void)[] = [];

  /** Something on screen is waiting for bytes. */
  get busy(): boolean {
    return this.urgent > 0;
  }

  /** Counts `work` as urgent until it settles. */
  async urgently<T>(work: () => Promise<T>): Promise<T> {
    this.urgent++;
    try {
      return await work();
    } finally {
      if (--this.urgent === 0) for (const resume of this.waiting.splice(0)) resume();
    }
  }

  /** Resolves once nothing urgent is under way. */
  async idle(): Promise<void> {
    while (this.busy) await new Promise<void>((resume) => this.waiting.push(resume));
  }
}
