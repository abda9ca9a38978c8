import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';
import { reportError } from '@/utils/crashReports';

/** For a failure that the member can do nothing about. */
export function useRecordError(): (error: unknown) => void {
  const { crashReporter } = useServices();
  return useCallback((error) => reportError(crashReporter, error), [crashReporter]);
}
