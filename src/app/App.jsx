import {ErrorBoundary} from "react-error-boundary";
import DialogHost from "../shared/components/DialogHost";
import ToastHost from "../shared/components/ToastHost";
import {reportError} from "../shared/lib/crashReports";
import {loadStores} from "../shared/stores/loadStores";
import {useStorageStatus} from "../shared/stores/recordStore";
import FailureScreen from "./components/FailureScreen";
import Navigation from "./navigation/Navigation";
import Providers from "./Providers";
import {useStartUp} from "./useStartUp";

const renderCrash = ({resetErrorBoundary}) => (
  <FailureScreen reason="crash" onRetry={resetErrorBoundary} />
);

export default function App() {
  const started = useStartUp();
  const phase = useStorageStatus((status) => status.phase);
  if (!started) return null;
  return (
    <Providers>
      <ErrorBoundary fallbackRender={renderCrash} onError={(error) => reportError(error)}>
        {phase === "ready" ? <Navigation /> : <FailureScreen reason={phase} onRetry={loadStores} />}
        <ToastHost />
        <DialogHost />
      </ErrorBoundary>
    </Providers>
  );
}
