import { ErrorBoundary } from 'react-error-boundary';
import ErrorView from '../components/ErrorView';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';

/** Confines a render error to its screen. Without a boundary, a release build exits. */
export default function ScreenErrorBoundary({ navigation, children }) {
  function renderFallback({ error, resetErrorBoundary }) {
    return (
      <Screen>
        <ScreenHeader isRoot={!navigation.canGoBack()} />
        <ErrorView error={error} onRetry={resetErrorBoundary} />
      </Screen>
    );
  }

  return <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>;
}
