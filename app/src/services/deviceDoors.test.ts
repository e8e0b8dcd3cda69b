// The phone's side of picking files, shrinking photos, locating and the address book, on stand-ins for the native modules.
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { pickAddressBookContact } from './addressBook';
import { pickFiles, takePhoto } from './filePicker';
import { currentPlace } from './location';
import { explainFailure, PermissionDenied } from './permissions';
import { fitPhoto } from './photos';
import { saveCsv } from './saveCsv';
import { toast } from './toast';

const MB = 1024 * 1024;
const mockSizes = {};
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ name: uri.split('/').pop(), type: '', size: mockSizes[uri] })),
  Paths: { cache: 'file:///cache' },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

test('a video is exported as H.264 and measured as exported, and a cancelled picker gives nothing', async () => {
  mockSizes['file:///clip.mp4'] = 3 * MB;
  const assets = [{ uri: 'file:///clip.mp4', mimeType: 'video/mp4', fileSize: 40 * MB }];
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
  expect(await pickFiles('video')).toEqual([
    { uri: 'file:///clip.mp4', name: 'clip.mp4', mime_type: 'video/mp4', size: 3 * MB },
  ]);
  expect(ImagePicker.launchImageLibraryAsync.mock.calls[0][0].videoExportPreset).toBe(
    ImagePicker.VideoExportPreset.H264_1280x720,
  );

  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFiles('document')).toEqual([]);
  expect(getDocumentAsync.mock.calls[0][0].type).toContain('application/pdf');
});

test('HEIC becomes JPEG and is shrunk until it fits, and a fit photo is left alone', async () => {
  const resize = jest.fn();
  const saved = ['file:///large.jpg', 'file:///small.jpg'];
  Object.assign(mockSizes, { [saved[0]]: 6 * MB, [saved[1]]: MB });
  const image = { width: 3000, height: 4000, saveAsync: async () => ({ uri: saved.shift() }) };
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync: async () => image });

  const fitted = await fitPhoto(
    { uri: 'file:///a', name: 'IMG_1.HEIC', mime_type: 'image/heic', size: MB },
    'whatsapp',
  );
  expect(fitted).toEqual({ uri: 'file:///small.jpg', name: 'IMG_1.jpg', mime_type: 'image/jpeg', size: MB });
  expect(resize.mock.calls).toEqual([[{ height: 2560 }], [{ height: 1600 }]]);
  expect(await fitPhoto(fitted, 'whatsapp')).toBe(fitted);
});

test('with permission, a place and a person come back in the shape that messages carry', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2, altitude: 3 } });
  expect(await currentPlace()).toEqual({ latitude: 1, longitude: 2 });

  requestPermissionsAsync.mockResolvedValue({ granted: true });
  Contact.presentPicker.mockResolvedValueOnce(null).mockResolvedValueOnce({
    getFullName: async () => 'Omar Haddad',
    getPhones: async () => [{ number: '+1 555 0100' }, {}],
    getEmails: async () => [],
  });
  expect(await pickAddressBookContact()).toBeNull();
  expect(await pickAddressBookContact()).toEqual({
    name: 'Omar Haddad',
    phones: ['+1 555 0100'],
    emails: [],
  });
});

test.each([
  ['camera', takePhoto, ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync],
  ['contacts', pickAddressBookContact, requestPermissionsAsync, Contact.presentPicker],
  ['location', currentPlace, Location.requestForegroundPermissionsAsync, Location.getCurrentPositionAsync],
])(
  'a refused %s permission opens nothing, explains itself and leads to settings',
  async (name, door, ask, native) => {
    const shown = jest.spyOn(toast, 'error').mockImplementation(() => {});
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    ask.mockResolvedValue({ granted: false });
    const error = await door().catch((refusal) => refusal);
    expect(error).toBeInstanceOf(PermissionDenied);
    expect(native).not.toHaveBeenCalled();

    explainFailure(error);
    const [title, { action }] = shown.mock.calls[0];
    expect(title).toContain(name);
    action.onPress();
    expect(openSettings).toHaveBeenCalled();
  },
);

test('a CSV is written to the cache and offered to the share sheet', async () => {
  const write = jest.fn();
  File.mockImplementationOnce((...parts) => ({ uri: parts.join('/'), create() {}, write }));
  await saveCsv('report.csv', 'Zoë');
  expect(write).toHaveBeenCalledWith('Zoë');
  expect(shareAsync.mock.calls).toMatchObject([['file:///cache/report.csv', { mimeType: 'text/csv' }]]);
});
