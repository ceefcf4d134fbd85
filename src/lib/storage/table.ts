import type { Platform } from '@/platform/types';

/** Android's async-storage allows about 2 MB a row; this many records stay well under it. */
const PAGE_ROWS = 128;
const FLUSH_DELAY_MS = 250;

type Storage = Pick<Platform, 'keyValues' | 'sleep'>;

interface Page<Row> {
  key: string;
  rows: Row[];
}

/** JSON records by key: held in memory, and saved a page at a time, in batches. */
export class Table<Row> {
  private readonly rows = new Map<string, Row>();
  private readonly pageOf = new Map<string, Page<Row>>();
  private readonly withRoom = new Set<Page<Row>>();
  private readonly dirty = new Set<Page<Row>>();
  private nextPage = 0;
  private flushDue = false;
  private saving: Promise<void> = Promise.resolve();

  private constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
    private readonly keyOf: (row: Row) => string,
  ) {}

  static async open<Row>(storage: Storage, name: string, keyOf: (row: Row) => string): Promise<Table<Row>> {
    const table = new Table(storage, `${name}/`, keyOf);
    const keys = (await storage.keyValues.keys()).filter((key) => key.startsWith(table.prefix));
    const values = await storage.keyValues.getMany(keys);
    keys.forEach((key, index) => table.loadPage(key, values[index] ?? '[]'));
    return table;
  }

  get size(): number {
    return this.rows.size;
  }

  get(key: string): Row | undefined {
    return this.rows.get(key);
  }

  values(): Row[] {
    return Array.from(this.rows.values());
  }

  /** Adds or replaces a row. Call it again after changing a row in place. */
  put(row: Row): void {
    const key = this.keyOf(row);
    const previous = this.rows.get(key);
    const page = this.pageOf.get(key) ?? this.pageWithRoom();
    if (previous === undefined) {
      if (page.rows.push(row) >= PAGE_ROWS) this.withRoom.delete(page);
      this.pageOf.set(key, page);
    } else if (previous !== row) {
      page.rows[page.rows.indexOf(previous)] = row;
    }
    this.rows.set(key, row);
    this.changed(page);
  }

  delete(key: string): void {
    const page = this.pageOf.get(key);
    if (!page) return;
    page.rows.splice(page.rows.indexOf(this.rows.get(key) as Row), 1);
    this.rows.delete(key);
    this.pageOf.delete(key);
    this.withRoom.add(page);
    this.changed(page);
  }

  /** Resolves once every change so far is stored. Pages that fail to save stay due. */
  flush(): Promise<void> {
    const save = (): Promise<void> => this.saveDirtyPages();
    this.saving = this.saving.then(save, save);
    return this.saving;
  }

  private loadPage(key: string, json: string): void {
    this.nextPage = Math.max(this.nextPage, Number(key.slice(this.prefix.length)) + 1);
    let stored: Row[];
    try {
      stored = JSON.parse(json) as Row[];
    } catch {
      // A damaged page must not keep the app from starting. It is left as it is, and never written over.
      return;
    }
    const page: Page<Row> = { key, rows: [] };
    for (const row of stored) {
      const rowKey = this.keyOf(row);
      // A kill between two page writes can leave a re-added row in both.
      if (this.rows.has(rowKey)) {
        this.dirty.add(page);
        continue;
      }
      page.rows.push(row);
      this.rows.set(rowKey, row);
      this.pageOf.set(rowKey, page);
    }
    if (page.rows.length < PAGE_ROWS) this.withRoom.add(page);
  }

  private pageWithRoom(): Page<Row> {
    for (const page of this.withRoom) return page;
    const page: Page<Row> = { key: this.prefix + this.nextPage++, rows: [] };
    this.withRoom.add(page);
    return page;
  }

  private changed(page: Page<Row>): void {
    this.dirty.add(page);
    if (this.flushDue) return;
    this.flushDue = true;
    void this.storage.sleep(FLUSH_DELAY_MS).then(() => {
      this.flushDue = false;
      // On a full disk the pages stay due, and the next change tries again.
      return this.flush().catch(() => undefined);
    });
  }

  private async saveDirtyPages(): Promise<void> {
    const pages = Array.from(this.dirty);
    if (pages.length === 0) return;
    this.dirty.clear();
    try {
      await this.storage.keyValues.setMany(
        pages.map((page) => [page.key, page.rows.length > 0 ? JSON.stringify(page.rows) : null]),
      );
    } catch (error) {
      for (const page of pages) this.dirty.add(page);
      throw error;
    }
  }
}
