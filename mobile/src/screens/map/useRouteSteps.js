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
    const controller = new AbortController();
    const startSpaceIds = stops.length > 0 ? findStartSpaceIds(checks, catalog, stops[0]) : null;
    computeRouteSteps({ hallLayout, hall, stops, startSpaceIds }, controller.signal)
      .then((steps) => setResult(steps.length > 0 ? { hallLayout, steps } : null))
      .catch((error) => {
        if (error.name !== 'AbortError') showErrorToast(error);
      });
    return () => controller.abort();
  }, [catalog, checks, stops, hall, hallLayout, showErrorToast]);

  return result?.hallLayout === hallLayout ? result.steps : NO_STEPS;
}
