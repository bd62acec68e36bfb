import { router } from 'expo-router';

export function openPayment(paymentId) {
  router.push(`/money/payments/${paymentId}`);
}

/** @param {{from: string, to: string, method?: string}} params */
export function openPaymentList(params) {
  router.push({ pathname: '/money/payments', params });
}

export function openStatement(clientId) {
  router.push(`/clients/${clientId}/statement`);
}
