import type { DocumentService, PickedDocument } from '../../app/services/documents';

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
  const details = { name, sizeBytes: bytes.length };
  // React Native's FormData takes a URI, and its File cannot hold bytes.
  if (!('getParts' in FormData.prototype))
    return { ...details, formPart: new File([bytes], name, { type }) };
  const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  return { ...details, formPart: { uri: `data:${type};base64,${base64}`, name, type } };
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
