import { useSessionStore } from '#hooks/useEnvironment.js';
import { SessionContext } from './contexts.js';

export function SessionProvider({ children }) {
  const session = useSessionStore((state) => state.session);
  return <SessionContext value={session}>{children}</SessionContext>;
}
