import { useRowsByIds } from '../useRows.js';

/** Returns the names of `userIds` as one comma-separated text, which is empty when the device holds none of them. */
export function useUserNames(userIds) {
  const users = useRowsByIds('user', userIds);
  return users.map((user) => user.name).join(', ');
}
