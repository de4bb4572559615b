import type { Store } from 'tinybase/store';

export type StorageProblem = 'unreadableData' | 'writeFailed' | 'newerFormat';

export type ReportProblem = (problem: StorageProblem) => void;

/** The storage problems that the user has not dismissed yet. They are not persisted. */
export function createStorageProblems(store: Store) {
  return {
    // Rows load during rendering, when React forbids an update of another component.
    report: (problem: StorageProblem) => queueMicrotask(() => store.setValue(problem, true)),
    dismiss: (problem: StorageProblem) => void store.delValue(problem),
    getOldest: () => store.getValueIds()[0] as StorageProblem | undefined,
    subscribe: (listener: () => void) => {
      const listenerId = store.addValueIdsListener(listener);
      return () => void store.delListener(listenerId);
    },
  };
}
