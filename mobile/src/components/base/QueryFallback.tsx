import type { FetchStatus } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { describeError, getFailureCode } from '../../lib/errors';
import { Button } from './Button';
import { EmptyState, LoadingState } from './EmptyState';

interface QueryFallbackProps {
  query: { error: Error | null; fetchStatus: FetchStatus; refetch: () => unknown };
  notFoundTitle?: string;
}

/** The loading, offline or error state of a query that has no data. */
export function QueryFallback({ query, notFoundTitle }: QueryFallbackProps) {
  const { t } = useTranslation();
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('common.noConnection')}
        message={t('common.loadsWhenOnline')}
      />
    );
  }
  if (!query.error) return <LoadingState />;
  if (notFoundTitle && getFailureCode(query.error) === 'not_found') {
    return (
      <EmptyState
        icon="map-marker-off-outline"
        title={notFoundTitle}
        message={t('common.mayBeRemoved')}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={describeError(query.error)}
    >
      <Button variant="secondary" label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}
