import { createBrowserRouter } from 'react-router';
import AdministratorRoute from './navigation/AdministratorRoute';
import AuthShell from './navigation/AuthShell';
import ConsoleShell from './navigation/ConsoleShell';
import EventRoute from './navigation/EventRoute';
import ApplicationsPage from './pages/applications/ApplicationsPage';
import PasswordResetPage from './pages/auth/PasswordResetPage';
import SignInPage from './pages/auth/SignInPage';
import SignOutPage from './pages/auth/SignOutPage';
import CirclesPage from './pages/circles/CirclesPage';
import DeletionRequestsPage from './pages/deletionRequests/DeletionRequestsPage';
import NotFoundPage from './pages/errors/NotFoundPage';
import RenderErrorPage from './pages/errors/RenderErrorPage';
import EventsPage from './pages/events/EventsPage';
import LayoutPage from './pages/layout/LayoutPage';
import OrganizersPage from './pages/organizers/OrganizersPage';
import OverviewPage from './pages/overview/OverviewPage';
import PaymentsPage from './pages/payments/PaymentsPage';
import PlacementPage from './pages/placement/PlacementPage';
import ReportsPage from './pages/reports/ReportsPage';
import EventSettingsPage from './pages/settings/EventSettingsPage';

const eventRoutes = [
  { index: true, Component: OverviewPage },
  { path: 'applications', Component: ApplicationsPage },
  { path: 'payments', Component: PaymentsPage },
  { path: 'layout', Component: LayoutPage },
  { path: 'placement', Component: PlacementPage },
  { path: 'circles', Component: CirclesPage },
  { path: 'organizers', Component: OrganizersPage },
  { path: 'settings', Component: EventSettingsPage },
];

const administratorRoutes = [
  { path: 'reports', Component: ReportsPage },
  { path: 'deletion-requests', Component: DeletionRequestsPage },
];

const consoleRoutes = [
  { index: true, Component: EventsPage },
  { path: 'events/:eventId', Component: EventRoute, children: eventRoutes },
  { Component: AdministratorRoute, children: administratorRoutes },
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter(
  [
    {
      ErrorBoundary: RenderErrorPage,
      children: [
        {
          Component: AuthShell,
          children: [
            { path: 'sign-in', Component: SignInPage },
            { path: 'reset-password', Component: PasswordResetPage },
          ],
        },
        { path: 'sign-out', Component: SignOutPage },
        // The inner boundary keeps the navigation when a page fails to render.
        { Component: ConsoleShell, children: [{ ErrorBoundary: RenderErrorPage, children: consoleRoutes }] },
      ],
    },
  ],
  { basename: '/console' },
);
