import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type UIEvent } from 'react';

import { HOST_PATH } from '@/platform/web/protocol';

import type { PdfPagesProps } from './pdf-props';

/** The preview's host serves the package as installed, so none of it is bundled. */
const PDFJS = `${HOST_PATH}/pdfjs/`;
const GAP = 10;
const MAX_WIDTH = 900;
/** Pages further than this from the one in view give up their canvas. */
const DRAWN_AROUND = 3;

async function loadPdf(url: string): Promise<{ pdf: PDFDocumentProxy; aspect: number }> {
  const library = `${PDFJS}legacy/build/pdf.min.mjs`;
  const { getDocument, GlobalWorkerOptions } = (await import(
    /* @metro-ignore */ library
  )) as typeof import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = `${PDFJS}legacy/build/pdf.worker.min.mjs`;
  const resources = {
    standardFontDataUrl: `${PDFJS}standard_fonts/`,
    cMapUrl: `${PDFJS}cmaps/`,
    wasmUrl: `${PDFJS}wasm/`,
  };
  const pdf = await getDocument({ url, isEvalSupported: false, ...resources }).promise;
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  return { pdf, aspect: width / height };
}

function PageCanvas({ pdf, number }: { pdf: PDFDocumentProxy; number: number }): ReactElement {
  const element = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const draw = async (): Promise<void> => {
      const page = await pdf.getPage(number);
      const canvas = element.current;
      if (!canvas) return;
      const scale = (canvas.clientWidth * window.devicePixelRatio) / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      await page.render({ canvas, viewport }).promise;
      canvas.dataset.testid = 'pdf-page';
    };
    // Closing the document rejects what is still being drawn; a damaged page stays blank.
    draw().catch(() => undefined);
  }, [pdf, number]);
  const style = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' } as const;
  return <canvas ref={element} role="img" aria-label={`Page ${number}`} style={style} />;
}

/** The preview's stand-in for react-native-pdf, drawn by pdf.js. */
export function PdfPages({ url, onPage, onError }: PdfPagesProps): ReactElement | null {
  const [loaded, setLoaded] = useState<Awaited<ReturnType<typeof loadPdf>> | null>(null);
  const [inView, setInView] = useState(1);
  const announce = useEffectEvent(onPage);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    let current = true;
    const loading = loadPdf(url);
    loading.then(
      (result) => current && setLoaded(result),
      () => current && fail(),
    );
    return () => {
      current = false;
      loading.then(({ pdf }) => pdf.destroy()).catch(() => undefined);
    };
  }, [url]);

  useEffect(() => {
    if (loaded) announce(inView, loaded.pdf.numPages);
  }, [loaded, inView]);

  if (!loaded) return null;
  const { pdf, aspect } = loaded;
  const onScroll = ({ currentTarget: { scrollTop, scrollHeight, clientHeight } }: UIEvent<HTMLElement>): void =>
    setInView(1 + Math.round((scrollTop / Math.max(1, scrollHeight - clientHeight)) * (pdf.numPages - 1)));
  const pageStyle = {
    position: 'relative',
    maxWidth: MAX_WIDTH,
    aspectRatio: aspect,
    margin: `${GAP}px auto`,
    background: 'white',
  } as const;

  return (
    <div role="document" tabIndex={0} onScroll={onScroll} style={{ position: 'absolute', inset: 0, overflowY: 'auto' }}>
      {Array.from({ length: pdf.numPages }, (_, index) => (
        <div key={index} style={pageStyle}>
          {Math.abs(index + 1 - inView) <= DRAWN_AROUND && <PageCanvas pdf={pdf} number={index + 1} />}
        </div>
      ))}
    </div>
  );
}
