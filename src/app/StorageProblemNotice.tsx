import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { useDeviceStore } from '../store/hooks';
import type { StorageProblem } from '../store/storageProblems';
import { Notice } from '../ui/Notice';
import { ScrollContent } from '../ui/ScrollContent';

const PROBLEM_TEXTS: Record<StorageProblem, { title: string; message: string }> = {
  unreadableData: {
    title: 'Some saved data could not be read',
    message: 'It has been set aside, not erased. Everything else is as you left it.',
  },
  writeFailed: {
    title: 'Your last change could not be saved',
    message: 'It lasts until you close the app. Check that this phone has storage space left.',
  },
  newerFormat: {
    title: 'Your saved data needs a newer version of this app',
    message: 'It is untouched. Update the app to see it. Until then, changes are not saved.',
  },
};

/** Appears under every screen until it is dismissed. */
export function StorageProblemNotice() {
  const { problems } = useDeviceStore();
  const problem = useSyncExternalStore(problems.subscribe, problems.getOldest);
  if (problem === undefined) return null;
  return (
    <ScrollContent style={styles.container}>
      <Notice
        tone="warning"
        {...PROBLEM_TEXTS[problem]}
        action={{ label: 'OK', onPress: () => problems.dismiss(problem) }}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 0, maxHeight: '40%' } });
