import { useEffect, useState } from 'react';
import { useToast } from '../../context/ToastContext';
import { findStartSpaceIds } from '../../utils/map/nextStop';
import { computeRouteSteps } from '../../utils/map/routeSteps';

const NO_STEPS = [];

/** Returns the steps of `stops` in `hall`. The previous steps of the same layout stay until new ones are ready. */
export function useRouteSteps({ catalog, checks, stops, hall, hallLayout }) {
  const { showErrorToast } = useToast();
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (stops.length === 0) return undefined;
    const controller = new AbortController();
    const startSpaceIds = findStartSpaceIds(checks, catalog, stops[0]);
    computeRouteSteps({ hallLayout, hall, stops, startSpaceIds }, controller.signal)
      .then((steps) => setResult({ hallLayout, steps }))
      .catch((error) => {
        if (error.name !== 'AbortError') showErrorToast(error);
      });
    return () => controller.abort();
  }, [catalog, checks, stops, hall, hallLayout, showErrorToast]);

  return stops.length > 0 && result?.hallLayout === hallLayout ? result.steps : NO_STEPS;
}
