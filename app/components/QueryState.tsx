import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isAccessDenied, type ApiError, type ApiErrorKind } from '../api/ApiError';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Notice } from './Notice';
import { ListSkeleton } from './Skeleton';

export { isAccessDenied };

/** The part of a React Query result that `QueryState` reads. */
export interface QueryResult<Data> {
  data: Data | undefined;
  error: ApiError | null;
  refetch: () => Promise<unknown>;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  /** The shape of the content. Defaults to a card of rows. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

const ERROR_STATES: Partial<Record<ApiErrorKind, EmptyStateProps>> = {
  offline: {
    icon: 'cloud-offline-outline',
    tone: 'amber',
    title: 'No connection',
    message: 'This will load when you reconnect.',
  },
  read_only: {
    icon: 'lock-closed-outline',
    tone: 'amber',
    title: 'Daymark is read-only',
    message: 'Your organisation’s subscription has ended. Clocking and exports still work.',
  },
  timeout: {
    icon: 'time-outline',
    title: 'This is taking too long',
    message: 'Nothing you entered was lost.',
  },
};

const UNKNOWN_ERROR_STATE: EmptyStateProps = {
  icon: 'alert-circle-outline',
  tone: 'red',
  title: 'Something went wrong',
  message: 'We couldn’t load this. Try again in a moment.',
};

/** What a member sees of a screen or record that they may not open. */
export function NotAvailable() {
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="grey"
      title="Not available"
      message="You don’t have access to this, or it no longer exists."
    />
  );
}

/** Renders `children` with the query's data, or else its loading or failure state. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>) {
  const { data, error } = query;
  const retry = { label: 'Try again', onPress: () => void query.refetch() };

  if (isAccessDenied(error)) return <NotAvailable />;
  if (data !== undefined) {
    return (
      <>
        {error && error.kind !== 'offline' && (
          <Notice
            tone="amber"
            message="We couldn’t refresh this, so it may be out of date."
            action={retry}
          />
        )}
        {children(data)}
      </>
    );
  }
  if (error) {
    return (
      <EmptyState
        {...(ERROR_STATES[error.kind] ?? UNKNOWN_ERROR_STATE)}
        action={{ ...retry, variant: 'secondary' }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {skeleton ?? <ListSkeleton />}
    </View>
  );
}
