import { useEffect } from 'react';
import { Navigate } from 'react-router';
import { useSession } from '../../context/SessionContext';

/** Signing out is a navigation, so that a page with unsaved changes can block it. */
export default function SignOutPage() {
  const { user, signOut } = useSession();

  useEffect(() => {
    if (user) signOut();
  }, [user, signOut]);

  return !user && <Navigate to="/sign-in" replace />;
}
