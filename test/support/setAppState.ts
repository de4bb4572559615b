import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

export async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  await act(() => {
    for (const [, listener] of jest.mocked(AppState).addEventListener.mock.calls) listener(state);
    return Promise.resolve();
  });
}
