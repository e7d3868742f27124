import { useRef, useState } from 'react';

import { useFailureToast } from '../components/ui';
import { useServices } from '../services/ServicesContext';

const COMMON_FAILURE_KINDS = [
  'networkError',
  'serverError',
  'permissionDenied',
  'unauthenticated',
  'forbidden',
  'invalidRequest',
] as const;

type CommonFailure = { kind: (typeof COMMON_FAILURE_KINDS)[number] };

function isCommonFailure(result: { kind: string }): result is CommonFailure {
  return COMMON_FAILURE_KINDS.some((kind) => kind === result.kind);
}

/**
 * Runs a server write, one at a time. A failure that any write can have shows a toast whose Retry runs `mutate`
 * again with the same arguments. Every other result, success or not, goes to `onResult`.
 */
export function useMutation<Arguments extends unknown[], Result extends { kind: string }>(
  mutate: (...mutationArguments: Arguments) => Promise<Result>,
  onResult?: (result: Exclude<Result, CommonFailure>, ...mutationArguments: Arguments) => void,
) {
  const { crashReporter } = useServices();
  const showFailureToast = useFailureToast();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // State updates too late to stop a second tap in the same frame.
  const isLockedRef = useRef(false);

  async function submit(...mutationArguments: Arguments): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsSubmitting(true);

    const result = await mutate(...mutationArguments).catch((error: unknown): CommonFailure => {
      crashReporter.record(error);
      return { kind: 'serverError' };
    });

    isLockedRef.current = false;
    setIsSubmitting(false);
    if (isCommonFailure(result)) showFailureToast(result, () => void submit(...mutationArguments));
    else onResult?.(result as Exclude<Result, CommonFailure>, ...mutationArguments);
  }

  return { submit, isSubmitting };
}
