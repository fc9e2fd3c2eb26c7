import { useMemo, useState } from 'react';

/** Measures the viewport, and the heights of the controls that float over its top and bottom. */
export function useMapLayout() {
  const [viewport, setViewport] = useState(null);
  const [top, setTop] = useState(null);
  const [bottom, setBottom] = useState(0);
  const insets = useMemo(() => ({ top, bottom }), [top, bottom]);

  /** A tab that is hidden reports a width of zero. */
  function createLayoutHandler(applyLayout) {
    return ({ nativeEvent: { layout } }) => {
      if (layout.width > 0) applyLayout(layout);
    };
  }

  return {
    viewport,
    insets,
    isMeasured: viewport !== null && top !== null,
    measureViewport: createLayoutHandler(({ width, height }) => setViewport({ width, height })),
    measureTop: createLayoutHandler(({ height }) => setTop(height)),
    measureBottom: createLayoutHandler(({ height }) => setBottom(height)),
  };
}
