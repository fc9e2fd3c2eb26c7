import { Outlet } from 'react-router';
import { useSession } from '../context/SessionContext';
import NotFoundPage from '../pages/errors/NotFoundPage';

export default function AdministratorRoute() {
  const { user } = useSession();
  return user.isAdministrator ? <Outlet /> : <NotFoundPage />;
}
