import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 300;

/** The server's answer for `input` as of the last pause in typing. The previous one shows meanwhile. */
export function usePreviewQuery<Input, Preview>(
  queryKey: QueryKey,
  input: Input,
  fetchPreview: (input: Input) => Promise<Preview>,
) {
  const [json] = useDebounce(JSON.stringify(input), DEBOUNCE_MS);
  return useQuery({
    queryKey: [...queryKey, json],
    queryFn: () => fetchPreview(JSON.parse(json)),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
