import { useSession, useSyncStore } from './useSession.js';

const NO_ROWS = [];

/** Renders again when `select(database)` changes. It runs after every change, so it must only look rows up. */
export function useDatabaseValue(select) {
  const { database } = useSession().syncClient;
  return useSyncStore(() => select(database));
}

/** Returns null for a missing row and for a null `id`. */
export function useRow(entity, id) {
  return useDatabaseValue((database) => database.getRow(entity, id));
}

/**
 * Returns the rows that match the equality `filter`, in no particular order; none for a null filter.
 * The array is shared, so copy it before sorting.
 */
export function useRows(entity, filter = {}) {
  return useDatabaseValue((database) => (filter ? database.listRows(entity, filter) : NO_ROWS));
}

export function useRowsByIds(entity, ids) {
  return useDatabaseValue((database) => ids.map((id) => database.getRow(entity, id)).filter(Boolean));
}

/** The signed-in user's row. */
export function useCurrentUser() {
  return useDatabaseValue((database) => database.getActor());
}

export function useCompany() {
  return useRow('company', useSession().user.companyId);
}

/** True while the row has changes that the server has not confirmed. */
export function useIsPending(entity, id) {
  return useDatabaseValue((database) => database.isPendingRow(entity, id));
}
