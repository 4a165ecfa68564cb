import { ImageManipulator } from 'expo-image-manipulator';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { files, resetFileSystem } from '../../../test/mockFileSystem';
import { captureDeviceView } from './captureDeviceView';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/mockFileSystem'));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const CROPPED_URI = 'file:///cache/cropped.png';
const BOTTOM_RIGHT_QUARTER = { x: 0.5, y: 0.5, w: 0.5, h: 0.5 };

function mockNativeModules(screenshot = '/tmp/screenshot.png') {
  jest.resetAllMocks();
  resetFileSystem();
  files.set(CROPPED_URI, Uint8Array.of(7));
  const image = { width: 1001, height: 601, saveAsync: async () => ({ uri: CROPPED_URI }), release: jest.fn() };
  const context = { crop: jest.fn(), renderAsync: jest.fn(async () => image), release: jest.fn() };
  jest.mocked(captureRef).mockResolvedValue(screenshot);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return context;
}

const captureQuarter = () => captureDeviceView({}, BOTTOM_RIGHT_QUARTER);

test('returns the bytes of the cropped file', async () => {
  mockNativeModules();
  expect(await captureQuarter()).toEqual(Uint8Array.of(7));
});

test('crops whole pixels inside a bitmap of odd size', async () => {
  const context = mockNativeModules();
  await captureQuarter();
  expect(context.crop).toHaveBeenCalledWith({ originX: 500, originY: 300, width: 500, height: 300 });
});

test.each(['/tmp/screenshot.png', 'file:///tmp/screenshot.png'])('opens %s as a file URI', async (screenshot) => {
  mockNativeModules(screenshot);
  await captureQuarter();
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///tmp/screenshot.png');
});

test('deletes the cropped file', async () => {
  mockNativeModules();
  await captureQuarter();
  expect(files.size).toBe(0);
});

test('releases the screenshot when cropping fails', async () => {
  mockNativeModules().renderAsync.mockRejectedValue(new Error('invalid crop'));
  await expect(captureQuarter()).rejects.toThrow('invalid crop');
  expect(releaseCapture).toHaveBeenCalledWith('/tmp/screenshot.png');
});
