import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { AdsProvider } from '../features/ads/AdsProvider';
import { accentColors, colors } from '../ui/tokens';
import { AppProviders, type AppProps } from './AppProviders';
import { linking } from './linking';
import { RootStack } from './RootStack';
import { StorageProblemNotice } from './StorageProblemNotice';

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: accentColors.US,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
    notification: colors.error,
  },
};

export function App(props: AppProps) {
  return (
    <AppProviders {...props}>
      <StatusBar barStyle="light-content" />
      {/* Android does not resize an edge-to-edge window, so both systems need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.root}>
        <AdsProvider>
          <NavigationContainer theme={navigationTheme} linking={linking}>
            <RootStack />
          </NavigationContainer>
        </AdsProvider>
        <StorageProblemNotice />
      </KeyboardAvoidingView>
    </AppProviders>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
