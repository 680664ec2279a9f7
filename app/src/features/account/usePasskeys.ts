import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { CeremonyOutcome } from '../../services/passkeyService';
import type { Passkey } from '../../types/api';

const QUERY_NAME = 'passkeys';

export function usePasskeys(): UseQueryResult<Passkey[]> {
  const { passkeys } = useServices();
  const { status } = useSession();
  return useQuery({
    // With status in the key, the query runs again when an expired session is renewed.
    queryKey: [QUERY_NAME, status],
    queryFn: ({ signal }) => passkeys.listPasskeys(signal),
  });
}

function useInvalidatePasskeys(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [QUERY_NAME] });
}

export function useAddPasskey(): UseMutationResult<CeremonyOutcome, Error, void> {
  const { passkeys } = useServices();
  return useMutation({ mutationFn: passkeys.addPasskey, onSuccess: useInvalidatePasskeys() });
}

export function useRemovePasskey(): UseMutationResult<void, Error, string> {
  const { passkeys } = useServices();
  return useMutation({ mutationFn: passkeys.removePasskey, onSuccess: useInvalidatePasskeys() });
}
