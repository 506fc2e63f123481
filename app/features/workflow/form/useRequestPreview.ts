import type { RequestPreview } from '../../../api/schema';
import { useApi } from '../../../hooks';
import type { RequestContent } from '../kindDefinition';
import { usePreviewQuery } from '../usePreviewQuery';

type PreviewInput = RequestContent & { id: string; template_id: string };

/** The server's latest preview of `input`, without the errors of fields that have since changed. */
export function useRequestPreview(input: PreviewInput): RequestPreview | undefined {
  const api = useApi();
  const { data } = usePreviewQuery(['requests', 'preview'], input, async (body) => ({
    body,
    preview: await api.post('/request-previews', { body }),
  }));
  if (!data) return undefined;

  const { body, preview } = data;
  const changedPaths = Object.keys({ ...body.data, ...input.data })
    .filter((key) => JSON.stringify(body.data[key]) !== JSON.stringify(input.data[key]))
    .map((key) => `data.${key}`);
  const errors = Object.entries(preview.fields).filter(([path]) => !changedPaths.includes(path));
  return { ...preview, fields: Object.fromEntries(errors) };
}
