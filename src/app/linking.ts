import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../features/routes';

const STATION_PATH_PATTERN = /^\/*station\/([^?#]+?)\/*(?=[?#]|$)/i;

const screens = {
  Tabs: {
    screens: { Home: '', Search: 'search', Favorites: 'favorites', History: 'history', Settings: 'settings' },
  },
  Station: 'station/:callsign',
};

/** Loggers insert a compound call into the path without percent-encoding its slashes. */
function encodeCallsignSlashes(path: string): string {
  return path.replace(
    STATION_PATH_PATTERN,
    (_, callsign: string) => `/station/${callsign.replaceAll('/', '%2F')}`,
  );
}

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['callsignlookup://'],
  config: { initialRouteName: 'Tabs', screens },
  getStateFromPath: (path, options) => getStateFromPath(encodeCallsignSlashes(path), options),
  // A screen without a path of its own keeps the path of the screen under it.
  getPathFromState: (state, options) => {
    const routes = state.routes.filter((route) => route.name in screens);
    return getPathFromState({ routes, index: routes.length - 1 } as typeof state, options);
  },
};
