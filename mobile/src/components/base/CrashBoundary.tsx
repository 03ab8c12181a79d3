import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { reportCrash } from '../../lib/crashReports/reporter';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="leaf-off" title={t('common.crashTitle')} message={t('common.crashMessage')}>
      <Button label={t('common.crashAction')} onPress={resetErrorBoundary} />
    </EmptyState>
  );
}

/** Reports a render error in `children` and shows an error screen whose button calls `onReset`. */
export function CrashBoundary({ onReset, children }: { onReset: () => void; children: ReactNode }) {
  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={reportCrash}
      onReset={() => onReset()}
    >
      {children}
    </ErrorBoundary>
  );
}
