// The phones' audio and video players, on stand-ins for the native modules.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useAudioPlayerStatus } from 'expo-audio';
import { Image } from 'expo-image';
import { client } from '../../services/client';
import { renderInApp } from '../../testing/render';
import { AudioPlayer } from './AudioPlayer';
import { VideoPoster } from './VideoPlayer';

const mockAudio = {
  play: jest.fn(),
  pause: jest.fn(),
  setPlaybackRate: jest.fn(),
  seekTo: jest.fn(async () => {}),
};
const mockVideo = { addListener: jest.fn(), generateThumbnailsAsync: async () => [{ uri: 'first frame' }] };
jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  useAudioPlayer: () => mockAudio,
  useAudioPlayerStatus: jest.fn(),
}));
jest.mock('expo-video', () => ({ useVideoPlayer: () => mockVideo }));

async function showAudio(status) {
  jest.spyOn(client.http, 'send').mockResolvedValue({ url: '/files/f', expires_at: '2100-01-01T00:00:00Z' });
  useAudioPlayerStatus.mockReturnValue(status);
  renderInApp(<AudioPlayer file={{ id: 'f', kind: 'audio', voice: true }} local={false} />);
  await act(async () => {});
}

test('audio that has ended plays again from its start', async () => {
  await showAudio({ playing: false, currentTime: 65, duration: 65 });
  expect(screen.getByText('1:05 / 1:05')).toBeTruthy();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Play Voice message' })));
  expect(mockAudio.seekTo).toHaveBeenCalledWith(0);
  expect(mockAudio.play).toHaveBeenCalledTimes(2);
});

test('the speed goes from 1× to 1.5×, 2× and back', async () => {
  await showAudio({ playing: true, currentTime: 1, duration: 65 });
  mockAudio.setPlaybackRate.mockClear();
  for (const shown of ['1×', '1.5×', '2×']) fireEvent.press(screen.getByText(shown));
  expect(mockAudio.setPlaybackRate.mock.calls.map(([rate]) => rate)).toEqual([1.5, 2, 1]);
});

test('audio that does not play offers to save it', async () => {
  await showAudio({ playing: false, currentTime: 0, duration: Number.NaN, error: 'No decoder' });
  expect(screen.getByText(/did not play here/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Save file' })).toBeTruthy();
});

test("a video's poster takes its first frame and lets the player go", async () => {
  const remove = jest.fn();
  mockVideo.addListener.mockReturnValue({ remove });
  renderInApp(<VideoPoster url="https://inbox.example/files/f" onError={jest.fn()} />);
  await act(async () => mockVideo.addListener.mock.calls[0][1]({ status: 'readyToPlay' }));
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: 'first frame' });
  expect(remove).toHaveBeenCalled();
});
