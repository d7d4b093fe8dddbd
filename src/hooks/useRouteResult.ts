import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { RouteResult } from '../api/geoService';
import type { Coordinates } from '../domain/coordinates';
import type { TravelMode } from '../domain/route';
import { useStores } from './useAppContext';
import { useLanguage } from './useLanguage';

type RouteState = {
  /** Null while the request is pending. */
  result: RouteResult | null;
  retryRequest(): void;
};

/** Requests the route, and retries a failed request when the connection returns. */
export function useRouteResult(from: Coordinates, to: Coordinates, mode: TravelMode): RouteState {
  const { geo, session } = useStores();
  const language = useLanguage();
  const [retryCount, setRetryCount] = useState(0);
  const attempt = useMemo(
    () => ({ request: { from, to, mode, language }, retryCount }),
    [from, to, mode, language, retryCount],
  );
  const [response, setResponse] = useState<{ attempt: typeof attempt; result: RouteResult }>();
  const result = response?.attempt === attempt ? response.result : null;
  const retryRequest = (): void => setRetryCount((count) => count + 1);

  useEffect(() => {
    let isCurrent = true;
    void geo.getRoute(attempt.request).then((routeResult) => {
      if (isCurrent) setResponse({ attempt, result: routeResult });
    });
    return () => {
      isCurrent = false;
    };
  }, [geo, attempt]);

  const handleReconnect = useEffectEvent(() => {
    if (result?.isOk === false) retryRequest();
  });
  useEffect(
    () =>
      session.subscribe(({ isConnected }, previous) => {
        if (isConnected && !previous.isConnected) handleReconnect();
      }),
    [session],
  );

  return { result, retryRequest };
}
