import { render } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { Deferred } from './Deferred';

test('new children commit after the rest of an update', () => {
  const commits = [];
  function CommitProbe({ label }) {
    useLayoutEffect(() => void commits.push(label), [label]);
    return null;
  }
  const createTree = (text) => (
    <>
      <Deferred>
        <CommitProbe label={`deferred ${text}`} />
      </Deferred>
      <CommitProbe label={`urgent ${text}`} />
    </>
  );
  render(createTree('K')).rerender(createTree('K1'));
  expect(commits).toEqual(['deferred K', 'urgent K', 'urgent K1', 'deferred K1']);
});
