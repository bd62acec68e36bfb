import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const usePaymentMethodStore = create(
  persist(() => ({ lastMethod: 'cash' }), {
    name: 'rimsmith.paymentMethod',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setLastPaymentMethod(lastMethod) {
  usePaymentMethodStore.setState({ lastMethod });
}
