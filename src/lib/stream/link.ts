const KB = 1024;
const SMALLEST_PIECE = 256 * KB;
const LARGEST_PIECE = 4096 * KB;
/** A request takes about this long, which bounds what a seek has to wait behind. */
const PIECE_MS = 125;
/** Allows for the turn-around in JavaScript and on the device. */
const TURN_MS = 10;

/** Estimates a device's link from the reads over it, and sizes requests to match. */
export class Link {
  private bytesPerMs = 2500;
  private roundTripMs = 60;
  private reads = 0;
  private receivedBytes = 0;

  /** Ask for more once less than this is still to come, so that the link neither idles nor queues. */
  get windowBytes(): number {
    return Math.round(this.bytesPerMs * (this.roundTripMs + TURN_MS));
  }

  get pieceBytes(): number {
    const ideal = Math.max(this.bytesPerMs * PIECE_MS, this.windowBytes);
    return Math.min(Math.max(Math.floor(ideal / (64 * KB)) * 64 * KB, SMALLEST_PIECE), LARGEST_PIECE);
  }

  /** Times one request, from when it is sent. */
  measure(): { replied(): void; received(bytes: number): void; ended(): void } {
    const sentAt = Date.now();
    const alone = this.reads++ === 0;
    let repliedAt = 0;
    let receivedBefore = 0;
    return {
      replied: () => {
        repliedAt = Date.now();
        receivedBefore = this.receivedBytes;
        // A slow reply is more often a new connection or a disk spinning up than a slower link.
        if (alone) this.roundTripMs = Math.min(repliedAt - sentAt, this.roundTripMs * 1.25 + 1);
      },
      received: (bytes) => {
        this.receivedBytes += bytes;
      },
      ended: () => {
        this.reads--;
        const bytes = this.receivedBytes - receivedBefore;
        if (repliedAt === 0 || bytes < SMALLEST_PIECE / 2) return;
        const rate = Math.min(bytes / Math.max(Date.now() - repliedAt, 1), this.bytesPerMs * 4);
        this.bytesPerMs += (rate - this.bytesPerMs) * 0.4;
      },
    };
  }
}
