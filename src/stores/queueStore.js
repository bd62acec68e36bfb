import { create } from 'zustand';

/** Written only by services/offlineQueue. */
export const useQueueStore = create(() => ({
  /** @type {import('../services/offlineQueue/entries').Entry[]} All entries, oldest first. */
  entries: [],
  /** The entries that are still expected to reach the server, which screens overlay. */
  activeEntries: [],
  /** Maps the id of a client created offline to the existing client that replaced it. */
  idAliases: {},
}));
