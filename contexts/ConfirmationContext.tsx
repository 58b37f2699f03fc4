import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  ConfirmationDialog,
  type Confirmation,
} from '@/components/feedback/ConfirmationDialog';
import { OverlayHost } from '@/components/layout/Overlay';
import { useAdapters } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

interface PendingRequest {
  confirmation: Confirmation;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Mounts the `OverlayHost` inside itself, so that a sheet can request a confirmation. */
export function ConfirmationProvider({
  children,
}: PropsWithChildren): ReactNode {
  const { backButton } = useAdapters();
  const [request, setRequest] = useState<PendingRequest | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation =>
      new Promise(resolve => setRequest({ confirmation, resolve })),
    []
  );

  function handleResolve(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <OverlayHost backButton={backButton}>
        {children}
        {request && (
          <ConfirmationDialog
            confirmation={request.confirmation}
            onResolve={handleResolve}
          />
        )}
      </OverlayHost>
    </ConfirmationContext>
  );
}

export function useRequestConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationProvider');
}
