import { useEffect, useState } from 'react';

import type { PermissionStatus } from '../platform/locationService';
import { useServices, useSession } from './useAppContext';

type AlertPermission = {
  /** Null until the system answers, and when it fails. */
  permission: PermissionStatus | null;
  requestPermission(): Promise<void>;
};

/** The location permission that alerts need. It is read again when the app becomes active. */
export function useAlertPermission(): AlertPermission {
  const { location } = useServices();
  const isActive = useSession((session) => session.lifecycleState === 'active');
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isActive) location.getPermission().then(setPermission, () => setPermission(null));
  }, [isActive, location]);

  return {
    permission,
    requestPermission: () =>
      location.requestPermission().then(setPermission, () => setPermission(null)),
  };
}
