import { screen } from '@testing-library/react-native';
import { renderApplicationForm } from '../../../../test/renderApplicationForm';

const CATALOG_HINT = 'Shown in the catalog. A pen name is fine.';

test("the representative's name is not described as public if the circle has a profile", async () => {
  await renderApplicationForm();

  await screen.findByLabelText('Circle name');

  expect(screen.queryByText(CATALOG_HINT)).not.toBeOnTheScreen();
});

test("the representative's name is described as public if it creates the profile", async () => {
  await renderApplicationForm({ circle: null });

  expect(await screen.findByText(CATALOG_HINT)).toBeVisible();
});
