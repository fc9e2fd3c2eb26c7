import { useTranslation } from 'react-i18next';
import { Navigate, Outlet, useLocation } from 'react-router';
import Logo from '../components/Logo';
import { useSession } from '../context/SessionContext';
import HallIllustration from './HallIllustration';
import PreferenceControls from './PreferenceControls';

export default function AuthShell() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { state } = useLocation();
  if (user) return <Navigate to={state?.returnPath ?? '/'} replace />;

  return (
    <div className="grid min-h-dvh grid-cols-1 bg-background lg:grid-cols-2">
      <div className="flex flex-col gap-8 p-5 sm:p-8">
        <header className="flex flex-wrap items-center justify-between gap-4">
          <Logo />
          <PreferenceControls />
        </header>
        <main className="m-auto w-full max-w-sm pb-16">
          <Outlet />
        </main>
      </div>
      <aside className="m-4 hidden flex-col items-center justify-center rounded-3xl bg-tint p-12 text-center lg:flex">
        <HallIllustration />
        <p className="mt-10 font-display text-[1.75rem] font-bold text-balance">{t('auth.tagline')}</p>
        <p className="mt-2 max-w-md text-base text-balance">{t('auth.summary')}</p>
      </aside>
    </div>
  );
}
