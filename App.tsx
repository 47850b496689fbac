import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Launch } from './src/components/common/Launch';
import { RuntimeContext } from './src/hooks/useRuntime';
import { Shell } from './src/navigation/Shell';
import { type Runtime, startRuntime } from './src/services/runtime';
import { SavedByNewerApp } from './src/store/savedStore';
import { ThemeProvider } from './src/theme';
import type { Backend } from './src/types/backend';
import type { Device } from './src/types/device';

const UNREADABLE =
  "Coppice couldn't read its saved data. Check that your phone has free space, then open it again.";
const TOO_NEW =
  'A newer version of Coppice saved your data on this phone. Update the app to open it.';

export function App({ device, backend }: { device: Device; backend: Backend }) {
  const [runtime, setRuntime] = useState<Runtime>();
  const [problem, setProblem] = useState<string>();

  useEffect(() => {
    startRuntime(device, backend).then(setRuntime, (error: unknown) =>
      setProblem(error instanceof SavedByNewerApp ? TOO_NEW : UNREADABLE),
    );
  }, [device, backend]);

  if (!runtime) return <Launch problem={problem} />;
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <QueryClientProvider client={runtime.queries}>
          <SafeAreaProvider initialMetrics={device.safeArea}>
            <device.keyboard.Provider>
              <ThemeProvider>
                <Shell />
              </ThemeProvider>
            </device.keyboard.Provider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </Provider>
    </RuntimeContext>
  );
}
