import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const useBranchStore = create(
  persist(() => ({ branchIdByUserId: {} }), {
    name: 'rimsmith.selectedBranches',
    storage: createJSONStorage(() => AsyncStorage),
    // restoreSession awaits hydration, so the first screen opens on the remembered branch.
    skipHydration: true,
  }),
);

export function setSelectedBranch(userId, branchId) {
  useBranchStore.setState(({ branchIdByUserId }) => ({
    branchIdByUserId: { ...branchIdByUserId, [userId]: branchId },
  }));
}
