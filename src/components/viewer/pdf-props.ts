export interface PdfPagesProps {
  /** A local file. */
  url: string;
  /** `page` counts from 1. */
  onPage(page: number, pageCount: number): void;
  onError(): void;
}
