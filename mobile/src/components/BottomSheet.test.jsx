import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderComponent } from '../../test/renderComponent';
import BottomSheet from './BottomSheet';

function NestedSheets() {
  const [openSheetCount, setOpenSheetCount] = useState(2);
  return (
    <BottomSheet isVisible={openSheetCount > 0} title="Outer" onClose={() => setOpenSheetCount(0)}>
      <BottomSheet isVisible={openSheetCount > 1} title="Inner" onClose={() => setOpenSheetCount(1)} />
    </BottomSheet>
  );
}

beforeEach(async () => {
  await renderComponent(<NestedSheets />);
  await screen.findByText('Inner');
});

test('nested sheets share one modal', () => {
  expect(screen.getAllByTestId('modal', { includeHiddenElements: true })).toHaveLength(1);
});

test('a nested sheet hides the enclosing one', () => {
  expect(screen.getByRole('heading')).toHaveTextContent('Inner');
});

test("Android's back button returns from a nested sheet to the enclosing one", () => {
  fireEvent(screen.getByTestId('modal'), 'requestClose');

  expect(screen.getByRole('heading')).toHaveTextContent('Outer');
});
