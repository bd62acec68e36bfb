import { useQuery } from '@tanstack/react-query';

import {
  fetchBalanceTotals,
  fetchClientBalances,
  fetchMoneySummary,
  fetchStatement,
} from '../services/api/money';
import { fetchPayment, fetchPayments } from '../services/api/payments';
import { findCachedPayment, PAYMENT_LISTS_KEY } from '../services/moneyCache';
import { usePagedQuery } from './usePagedQuery';

export function useMoneySummary(filters) {
  return useQuery({
    queryKey: ['money', 'summary', filters],
    queryFn: ({ signal }) => fetchMoneySummary(filters, signal),
  });
}

export function usePayments(filters) {
  return usePagedQuery({
    queryKey: [...PAYMENT_LISTS_KEY, filters],
    fetchPage: ({ cursor, signal }) => fetchPayments({ ...filters, cursor }, signal),
  });
}

export function usePayment(paymentId) {
  return useQuery({
    queryKey: ['money', 'payment', paymentId],
    queryFn: () => fetchPayment(paymentId),
    // A list row holds the whole payment, so its details also open offline.
    initialData: () => findCachedPayment(paymentId),
    initialDataUpdatedAt: 0,
  });
}

/** @param {'debt' | 'prepayment'} kind */
export function useClientBalances(kind) {
  return usePagedQuery({
    queryKey: ['money', 'balances', kind],
    fetchPage: ({ cursor, signal }) => fetchClientBalances({ kind, cursor }, signal),
  });
}

export function useBalanceTotals() {
  return useQuery({ queryKey: ['money', 'balanceTotals'], queryFn: fetchBalanceTotals });
}

export function useStatement(clientId) {
  return usePagedQuery({
    queryKey: ['money', 'statement', clientId],
    fetchPage: ({ cursor, signal }) => fetchStatement(clientId, { cursor }, signal),
  });
}
