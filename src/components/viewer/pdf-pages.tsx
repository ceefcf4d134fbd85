import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';

import { Spinner } from '@/components/ui/spinner';
import { useToken } from '@/styles/colors';

import type { PdfPagesProps } from './pdf-props';

const FIT_WIDTH = 0;

export function PdfPages({ url, onPage, onError }: PdfPagesProps): ReactElement {
  return (
    <Pdf
      source={{ uri: url, cache: false }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={5}
      style={{ flex: 1, backgroundColor: useToken('muted') }}
      renderActivityIndicator={() => <Spinner size="large" />}
      onLoadComplete={(pageCount) => onPage(1, pageCount)}
      onPageChanged={onPage}
      onError={onError}
    />
  );
}
