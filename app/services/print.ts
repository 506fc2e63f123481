/** The platform's HTML renderer. */
export interface PrintService {
  /** Returns the bytes of a PDF with A4 pages. */
  renderPdf(html: string): Promise<Uint8Array>;
}
