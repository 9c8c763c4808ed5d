import { act, render } from '@testing-library/react-native';

import { Sheet } from '../../src/components/layout/Sheet';
import '../../src/utils/text/i18n';

const mockSnapToIndex = jest.fn();

// Like the library on an affected phone, this sheet stays off screen until it is told to snap.
jest.mock('@gorhom/bottom-sheet', () => {
  const { useImperativeHandle } = require('react');
  return function OffScreenSheet({ ref, onChange }) {
    useImperativeHandle(ref, () => ({ snapToIndex: mockSnapToIndex.mockImplementation(onChange) }));
    return null;
  };
});
jest.useFakeTimers();

test('a sheet that reports no position is opened again, until it does', () => {
  render(<Sheet onOpen={() => {}} onDismiss={() => {}} />);

  act(() => jest.advanceTimersByTime(400));
  act(() => jest.advanceTimersByTime(5000));

  expect(mockSnapToIndex.mock.calls).toEqual([[0]]);
});
