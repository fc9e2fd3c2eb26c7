import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { createRepresentativeRoutes, createSubmittedApplication } from '../../../../test/circleFixtures';
import { createDeferred } from '../../../../test/deferred';
import { refuseWith } from '../../../../test/httpStub';
import { pressButton, pressControl } from '../../../../test/interactions';
import { renderApp, TEST_USER } from '../../../../test/renderApp';
import { cropImage } from '../../../services/media/imageEditing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../../../services/media/imageEditing', () => ({ cropImage: jest.fn() }));

async function openCropSheet(uri) {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, mimeType: 'image/png' }] });
  await pressButton('From Files');
  await screen.findByRole('button', { name: 'From Files', disabled: false });
  await pressButton(/^Crop to/);
}

beforeEach(async () => {
  const routes = {
    ...createRepresentativeRoutes({ applications: [createSubmittedApplication({ canReplaceCut: true })] }),
    'POST /media': refuseWith(422, { code: 'wrong_cut_size', message: 'Wrong size.' }),
  };
  await renderApp({ path: 'applications/1/cut', user: TEST_USER, routes });
  cropImage.mockResolvedValue({ uri: 'file:///cropped.png', sourceSize: { width: 900, height: 900 } });
  await openCropSheet('file:///first.png');
  await screen.findByRole('button', { name: 'Use this cut', disabled: false });
  cropImage.mockReturnValue(createDeferred().promise);
});

test('the preview stays while another part of the same file is cropped', async () => {
  await pressControl('radio', 'Left');

  expect(screen.getByLabelText('Preview of the cropped cut')).not.toBeEmptyElement();
});

test('the preview of the previous file does not show while another file is cropped', async () => {
  await pressButton('Close');

  await openCropSheet('file:///second.png');

  expect(screen.getByLabelText('Preview of the cropped cut')).toBeEmptyElement();
});
