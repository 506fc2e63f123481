import type { FormFile } from '../../app/services/photos';

/** The value that this platform's FormData accepts for a file with the content `base64`. */
export function createFormFile(base64: string, name: string, type: string): FormFile {
  // React Native's FormData takes a URI, and its File cannot hold bytes.
  if ('getParts' in FormData.prototype) return { uri: `data:${type};base64,${base64}`, name, type };
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return new File([bytes], name, { type });
}
