import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PrintService } from '../print';

/** In points. `margins` applies on iOS; Android reads the document's `@page` rule. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 } };

export const nativePrint: PrintService = {
  async renderPdf(html) {
    const file = new File((await printToFileAsync({ ...A4_PAGE, html })).uri);
    return file.bytes().finally(() => file.delete());
  },
};
