import { invalidateResources } from './queryClient';

/** Resolves once the mounted cash queries have loaded again. */
export function refetchCash() {
  return invalidateResources(['cash']);
}

/** Refetches everything that a handover can affect. */
export function invalidateCash() {
  invalidateResources(['cash', 'home']);
}
