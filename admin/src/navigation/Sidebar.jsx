import {
  BanknoteIcon,
  BookOpenIcon,
  CalendarDaysIcon,
  ClipboardListIcon,
  FlagIcon,
  LayoutDashboardIcon,
  LogOutIcon,
  MapIcon,
  MapPinnedIcon,
  SettingsIcon,
  UsersIcon,
  UserXIcon,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { NavLink, useLocation, useNavigate, useParams } from 'react-router';
import Avatar from '../components/Avatar';
import Badge from '../components/Badge';
import IconButton from '../components/IconButton';
import { useSession } from '../context/SessionContext';
import { useDeletionRequests } from '../hooks/useDeletionRequests';
import { useEvent } from '../hooks/useEvents';
import { useReports } from '../hooks/useReports';
import PreferenceControls from './PreferenceControls';

const EVENT_PAGE_ICONS = {
  applications: ClipboardListIcon,
  payments: BanknoteIcon,
  layout: MapIcon,
  placement: MapPinnedIcon,
  circles: BookOpenIcon,
  organizers: UsersIcon,
  settings: SettingsIcon,
};

function SidebarLink({ icon: Icon, label, badge, ...linkProps }) {
  return (
    <NavLink
      end
      className="flex min-h-10 items-center gap-3 rounded-xl px-3 font-semibold text-text-secondary transition hover:bg-fill hover:text-text aria-[current=page]:bg-tint aria-[current=page]:text-action pointer-coarse:min-h-11 not-pointer-coarse:[@media(max-height:50rem)]:min-h-9"
      {...linkProps}
    >
      <Icon size={18} />
      <span className="flex-1">{label}</span>
      {badge}
    </NavLink>
  );
}

function SidebarGroup({ title, children }) {
  return (
    <div role="group" aria-label={title} className="mt-3 space-y-0.5 border-t pt-4">
      <p className="mb-2 line-clamp-2 px-3 font-display font-semibold wrap-anywhere">{title}</p>
      {children}
    </div>
  );
}

function EventLinks({ eventId, onNavigate }) {
  const { t } = useTranslation();
  const { data: event } = useEvent(eventId);
  if (!event) return null;
  return (
    <SidebarGroup title={event.name}>
      <SidebarLink
        to={`/events/${eventId}`}
        icon={LayoutDashboardIcon}
        label={t('overview.title')}
        onClick={onNavigate}
      />
      {Object.entries(EVENT_PAGE_ICONS).map(([pageName, icon]) => (
        <SidebarLink
          key={pageName}
          to={`/events/${eventId}/${pageName}`}
          icon={icon}
          label={t(`${pageName}.title`)}
          onClick={onNavigate}
        />
      ))}
    </SidebarGroup>
  );
}

function OpenReportBadge() {
  const { data } = useReports({ status: 'open', pageSize: 1 });
  return data?.totalCount > 0 && <Badge tone="warning">{data.totalCount}</Badge>;
}

function PendingDeletionBadge() {
  const { data } = useDeletionRequests({ status: 'pending', pageSize: 1 });
  return data?.totalCount > 0 && <Badge tone="warning">{data.totalCount}</Badge>;
}

/** The `key` of a badge makes each page refetch its count. */
function AdministratorLinks({ onNavigate }) {
  const { t } = useTranslation();
  const { pathname } = useLocation();
  return (
    <SidebarGroup title={t('navigation.administration')}>
      <SidebarLink
        to="/reports"
        icon={FlagIcon}
        label={t('reports.title')}
        badge={<OpenReportBadge key={pathname} />}
        onClick={onNavigate}
      />
      <SidebarLink
        to="/deletion-requests"
        icon={UserXIcon}
        label={t('deletionRequests.title')}
        badge={<PendingDeletionBadge key={pathname} />}
        onClick={onNavigate}
      />
    </SidebarGroup>
  );
}

export default function Sidebar({ onNavigate }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const navigate = useNavigate();
  const { eventId } = useParams();
  return (
    <>
      <nav aria-label={t('navigation.menu')} className="flex-1">
        <SidebarLink to="/" icon={CalendarDaysIcon} label={t('events.title')} onClick={onNavigate} />
        {eventId && <EventLinks eventId={Number(eventId)} onNavigate={onNavigate} />}
        {user.isAdministrator && <AdministratorLinks onNavigate={onNavigate} />}
      </nav>
      <PreferenceControls />
      <div className="flex items-center gap-2.5 border-t pt-4">
        <Avatar name={user.displayName} />
        <div className="min-w-0 flex-1">
          <p className="truncate font-semibold">{user.displayName}</p>
          <p className="caption truncate">{user.email}</p>
        </div>
        <IconButton
          icon={LogOutIcon}
          label={t('auth.signOut')}
          className="-mx-1.5"
          onClick={() => navigate('/sign-out')}
        />
      </div>
    </>
  );
}
