import { type ReactNode, useLayoutEffect } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastProvider } from './src/components/ui';
import { AuthProvider } from './src/context/AuthProvider';
import { type Services, ServicesContext } from './src/context/ServicesContext';
import { AppNavigator } from './src/navigation/AppNavigator';
import { connectQueryManagers } from './src/sync/connectivity';
import { colors } from './src/theme';

export function App({ services }: { services: Services }): ReactNode {
  useLayoutEffect(() => connectQueryManagers(services.network), [services.network]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ToastProvider>
            <AuthProvider services={services}>
              {status => <AppNavigator authStatus={status} />}
            </AuthProvider>
          </ToastProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
