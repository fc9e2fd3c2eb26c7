import { useTranslation } from 'react-i18next';
import { Link, Navigate, Outlet, ScrollRestoration, useLocation } from 'react-router';
import Logo from '../components/Logo';
import { useSession } from '../context/SessionContext';
import ExpiredSessionDialog from './ExpiredSessionDialog';
import Sidebar from './Sidebar';
import StaleDataNotice from './StaleDataNotice';
import TopBar from './TopBar';

/** The frame of every page that needs a session. */
export default function ConsoleShell() {
  const { t } = useTranslation();
  const { user, hasExpired } = useSession();
  const { pathname, search } = useLocation();
  if (!user) return <Navigate to="/sign-in" replace state={{ returnPath: pathname + search }} />;

  return (
    <>
      <a href="#main" className="link fixed top-2 left-2 z-30 bg-surface p-3 not-focus:sr-only">
        {t('navigation.skip')}
      </a>
      <aside className="fixed inset-y-0 hidden w-65 flex-col gap-4 overflow-y-auto border-r bg-surface p-4 lg:flex">
        <Link to="/" className="flex rounded-xl px-2 py-1.5">
          <Logo />
        </Link>
        <Sidebar />
      </aside>
      <TopBar />
      <main id="main" className="lg:ml-65">
        <div className="mx-auto max-w-360 px-4 py-6 sm:p-8">
          <StaleDataNotice />
          <Outlet />
        </div>
      </main>
      {hasExpired && <ExpiredSessionDialog />}
      <ScrollRestoration />
    </>
  );
}
