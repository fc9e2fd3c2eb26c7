import { clsx } from 'clsx';
import { useEffect, useRef, useState } from 'react';

/** While its content overflows, it is a tab stop named `label`, so that the keyboard can scroll it. */
export default function ScrollArea({ label, className, children }) {
  const areaRef = useRef(null);
  const [isOverflowing, setIsOverflowing] = useState(false);

  useEffect(() => {
    const area = areaRef.current;
    const observer = new ResizeObserver(() =>
      setIsOverflowing(area.scrollHeight > area.clientHeight || area.scrollWidth > area.clientWidth),
    );
    for (const element of [area, ...area.children]) observer.observe(element);
    return () => observer.disconnect();
  }, []);

  return (
    <div
      ref={areaRef}
      {...(isOverflowing && { role: 'group', 'aria-label': label, tabIndex: 0 })}
      className={clsx('relative overflow-auto -outline-offset-2', className)}
    >
      {children}
    </div>
  );
}
