import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppProviders } from '../../src/app/AppProviders';
import type { StackParams } from '../../src/features/routes';
import type { Platform } from '../../src/platform/Platform';
import { createTestPlatform } from './createTestPlatform';
import { TEST_CONFIG } from './mockServices';

const ROUTE_NAMES: (keyof StackParams)[] = [
  'Tabs',
  'Station',
  'Map',
  'BandOutlook',
  'PropagationGuide',
  'CallsignResearch',
];

const Stack = createNativeStackNavigator();

const EmptyScreen = () => null;

interface RenderOptions {
  platform?: Platform;
  routeName?: keyof StackParams;
  params?: object;
}

/** Renders `Screen` under the app's providers as the first route of a stack whose other routes are empty. */
export async function renderScreen(
  Screen: ComponentType,
  { platform = createTestPlatform(), routeName = 'Tabs', params }: RenderOptions = {},
) {
  const navigation = createNavigationContainerRef<StackParams>();
  await renderAsync(
    <AppProviders platform={platform} config={TEST_CONFIG}>
      <NavigationContainer ref={navigation} initialState={{ routes: [{ name: routeName, params }] }}>
        <Stack.Navigator>
          {ROUTE_NAMES.map((name) => (
            <Stack.Screen key={name} name={name} component={name === routeName ? Screen : EmptyScreen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return { platform, navigation };
}
