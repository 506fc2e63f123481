import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useApi, useApiAction } from '../../../hooks';
import { createId } from '../../../utils/createId';
import { useAllScheduleRows, useSchedule } from '../queries';
import { mergeBatch, type BatchRequest } from './preview';
import { useAppliedBatch } from './useAppliedBatch';

/** Runs `request` without saving it, and returns the resulting grid and the action that saves it. */
export function useBatchPreview(request: BatchRequest, onApplied: () => void) {
  const { source, weekStart, memberIds, templateIds } = request;
  const api = useApi();
  // The same id on every retry, so that the batch is stored once.
  const [id] = useState(createId);
  const [, setAppliedBatch] = useAppliedBatch(weekStart);
  const [isApplied, setIsApplied] = useState(false);

  function sendBatch(options: { id: string } | { dry_run: true }) {
    const body = { ...options, week_start: weekStart, member_ids: memberIds };
    return source === 'copy'
      ? api.post('/schedule/copy', { body })
      : api.post('/schedule/autofill', { body: { ...body, template_ids: templateIds } });
  }

  const apply = useApiAction({
    request: () => sendBatch({ id }),
    successMessage: 'Schedule saved',
    onSuccess: ({ shifts }) => {
      setIsApplied(true);
      setAppliedBatch({ id, shiftCount: shifts.length });
      onApplied();
    },
  });
  const dryRun = useQuery({
    queryKey: ['schedule', 'preview', request],
    queryFn: () => sendBatch({ dry_run: true }),
    // A refetch after applying would empty the preview while its screen closes.
    enabled: !apply.isPending && !isApplied,
    gcTime: 0,
  });
  const week = useSchedule({ week_start: weekStart });
  const rows = useAllScheduleRows({ week_start: weekStart });
  const queries = [dryRun, week, rows];

  const batch = dryRun.data;
  const schedule = useMemo(
    () =>
      batch &&
      week.data &&
      rows.data &&
      mergeBatch({ ...week.data, items: rows.data }, batch, memberIds),
    [batch, week.data, rows.data, memberIds],
  );
  const query = {
    data: schedule,
    error: queries.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
  return { batch, query, apply };
}
