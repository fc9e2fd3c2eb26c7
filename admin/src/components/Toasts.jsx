import { useLayoutEffect, useSyncExternalStore } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { Toaster } from 'sonner';

const TOAST_OPTIONS = {
  unstyled: true,
  classNames: {
    toast:
      'flex w-full flex-wrap items-center gap-x-3 gap-y-1 rounded-xl bg-text px-4 py-3 font-sans text-background shadow-lg ring-1 ring-background/40',
    content: 'min-w-0 grow basis-36 wrap-anywhere',
    actionButton: 'ml-auto min-h-6 shrink-0 font-semibold underline',
  },
};

/** Inside the sidebar, a toast covers no part of the page. It stays above Sign out, which a late Undo would hit. */
const SIDEBAR_LAYOUT = {
  position: 'bottom-left',
  offset: { left: '1rem', bottom: '9rem' },
  style: { '--width': '14.25rem' },
};
const TOP_BAR_LAYOUT = { position: 'top-center', offset: '1rem' };

const container = document.createElement('div');

/** Tailwind's `lg` breakpoint, from which the sidebar replaces the top bar and the page's title is at the top. */
const sidebarQuery = window.matchMedia('(width >= 64rem)');

function subscribeToSidebarQuery(listener) {
  sidebarQuery.addEventListener('change', listener);
  return () => sidebarQuery.removeEventListener('change', listener);
}

/** Moves the toasts into the top dialog, else the page: a modal dialog covers and disables all that is outside it. */
export function moveToastsToTop() {
  const topDialog = [...document.querySelectorAll('dialog[open]')].at(-1);
  (topDialog ?? document.body).prepend(container);
}

export default function Toasts() {
  const { t } = useTranslation();
  const hasSidebar = useSyncExternalStore(subscribeToSidebarQuery, () => sidebarQuery.matches);
  useLayoutEffect(moveToastsToTop, []);
  return createPortal(
    <Toaster
      {...(hasSidebar ? SIDEBAR_LAYOUT : TOP_BAR_LAYOUT)}
      toastOptions={TOAST_OPTIONS}
      containerAriaLabel={t('common.notifications')}
    />,
    container,
  );
}
