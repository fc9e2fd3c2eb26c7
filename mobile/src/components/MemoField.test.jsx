import { changeAppState } from '../../test/deviceEvents';
import { fillField } from '../../test/interactions';
import { renderComponent } from '../../test/renderComponent';
import MemoField from './MemoField';

test('the memo is saved at once when the app moves to the background', async () => {
  const onSave = jest.fn();
  await renderComponent(<MemoField memo="" onSave={onSave} />);
  await fillField('Memo', 'New book');

  await changeAppState('background');

  expect(onSave.mock.calls).toEqual([['New book']]);
});
