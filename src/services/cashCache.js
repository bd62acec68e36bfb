import { queryClient } from './queryClient';

/** Resolves once the mounted cash queries have loaded again. */
export function refetchCash() {
  return queryClient.invalidateQueries({ queryKey: ['cash'] });
}

/** Refetches everything that a handover can affect. */
export function invalidateCash() {
  refetchCash();
  queryClient.invalidateQueries({ queryKey: ['home'] });
}
