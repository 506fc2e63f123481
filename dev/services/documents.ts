import type { DocumentService, PickedDocument } from '../../app/services/documents';
import { createFormFile } from './formFile';

interface FakeDocument {
  name: string;
  type: string;
  text: string;
}

const DEFAULT_DOCUMENT: FakeDocument = {
  name: 'Travel policy.pdf',
  type: 'application/pdf',
  text: '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
};

function toPickedDocument({ name, type, text }: FakeDocument): PickedDocument {
  const bytes = new TextEncoder().encode(text);
  const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  return { name, sizeBytes: bytes.length, formPart: createFormFile(base64, name, type) };
}

/** A file picker that returns a small PDF until `setDocument` replaces it. Null cancels. */
export function createFakeDocuments() {
  let document: FakeDocument | null = DEFAULT_DOCUMENT;
  const service: DocumentService = {
    pickDocument: async () => document && toPickedDocument(document),
    clearCache: async () => {},
  };
  return {
    ...service,
    setDocument: (nextDocument: FakeDocument | null) => void (document = nextDocument),
  };
}
