import { apiMock, respondWithProblem } from '@test/apiMock';
import { buildVendor } from '@test/fixtures';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const url = '/profile/photo';
const vendorWithPhoto = buildVendor({ photoKey: 'photo-1' });
const resize = jest.fn();

function mockLibrary(assets) {
  const saveAsync = async ({ format }) => ({ uri: `file:///converted.${format}` });
  launchImageLibraryAsync.mockResolvedValue({ canceled: assets === null, assets });
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync: async () => ({ saveAsync }) });
}

beforeEach(() => {
  mockLibrary([{ uri: 'file:///IMG_0001.HEIC', width: 3024, height: 4032 }]);
  apiMock.onPut('/vendor/photo').reply(200, vendorWithPhoto);
});

it('uploads a HEIC photo as a JPEG', async () => {
  const { services } = await renderApp({ url });

  await pressButton('Choose a photo');

  expect(services.files.toUploadPart).toHaveBeenCalledWith(
    expect.objectContaining({ uri: 'file:///converted.jpeg', mimeType: 'image/jpeg' }),
  );
});

it('limits the longer side to 1280 pixels', async () => {
  await renderApp({ url });

  await pressButton('Choose a photo');

  expect(resize).toHaveBeenCalledWith({ height: 1280 });
});

it('shows the uploaded photo', async () => {
  await renderApp({ url });

  await pressButton('Choose a photo');

  expect(screen.getByLabelText('Your shopfront')).toBeOnTheScreen();
});

it('uploads nothing when the picker is cancelled', async () => {
  mockLibrary(null);
  await renderApp({ url });

  await pressButton('Choose a photo');

  expect(apiMock.history.put).toEqual([]);
});

it('says when the photo cannot be read', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));
  await renderApp({ url });

  await pressButton('Choose a photo');

  expect(screen.getByText(/couldn’t open that photo/)).toBeOnTheScreen();
});

it('keeps the current photo when an upload fails', async () => {
  apiMock.onPut('/vendor/photo').reply(respondWithProblem(500, 'internal_error'));
  await renderApp({ url, vendor: vendorWithPhoto });

  await pressButton('Choose another photo');

  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your shopfront')).toBeOnTheScreen();
});

it('removes the photo after a confirmation', async () => {
  apiMock.onDelete('/vendor/photo').reply(200, buildVendor());
  await renderApp({ url, vendor: vendorWithPhoto });
  await pressButton('Remove photo');

  await pressButton('Yes, remove it');

  expect(screen.queryByLabelText('Your shopfront')).toBeNull();
});
