import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { account, category, tablesWith } from '../../ledger/testing/samples';
import { launch } from '../../navigation/testing/launch';
import { editorMemory } from '../../services/editorMemory';
import { speechConsent } from '../../services/speech/consent';
import { currentLedger } from '../../services/store';

const press = async (testId) => userEvent.press(await screen.findByTestId(testId));
const play = (...events) => act(async () => events.forEach((event) => speech.emit(...[event].flat())));
const result = (transcript, isFinal) => ['result', { isFinal, results: transcript ? [{ transcript }] : [] }];
const failure = (error) => ['error', { error, message: '' }];

async function startListening() {
  await press('microphone');
  await screen.findByLabelText('Stop listening');
  await play('start', 'audiostart', 'speechstart');
}

beforeEach(async () => {
  jest.clearAllMocks();
  await speechConsent.update(() => false);
  await launch(
    tablesWith({ accounts: [account('Cash', 'EUR', '0.00')], categories: [category('Food'), category('Eating out')] }),
  );
  await press('add-operation');
});
afterEach(() => editorMemory.update((memory) => ({ ...memory, draft: null })));

test('speech on the device fills the form without a question, and saves nothing', async () => {
  await startListening();
  expect(speech.start.mock.calls).toMatchObject([[{ lang: 'en-US', requiresOnDeviceRecognition: true }]]);
  expect(speech.requestPermissionsAsync).not.toHaveBeenCalled();
  await play(result('twelve', false));
  expect(screen.getByTestId('voice-remark')).toHaveTextContent('twelve');
  await press('microphone');
  expect(speech.stop).toHaveBeenCalledTimes(1);
  // iOS 18 follows the final result with an empty one.
  await play('speechend', result('twelve fifty eating out lunch', true), result('', true), 'audioend', 'end');
  expect(screen.getByTestId('amount')).toHaveDisplayValue('12.50');
  expect(screen.getByTestId('note')).toHaveDisplayValue('lunch');
  expect(screen.getByTestId('category-chip-eating out')).toBeChecked();
  expect(currentLedger().operations.count).toBe(0);
});

test.each([
  ['Android’s no match', ['nomatch', failure('no-speech')], "Didn't catch that."],
  ['iOS’s no match', ['nomatch'], "Didn't catch that."],
  ['a lost connection', [result('twel', false), failure('network')], /cannot be reached/],
  ['a refusal', [failure('not-allowed')], /needs permission/],
])('%s gives one message and keeps what was typed', async (_, events, message) => {
  await press('key-7');
  await startListening();
  await play(...events, 'audioend', 'end');
  expect(screen.getByTestId('error')).toHaveTextContent(message);
  expect(screen.getByTestId('amount')).toHaveDisplayValue('7');
});

test('without permission it says so, and typing still works', async () => {
  speech.requestMicrophonePermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('microphone');
  expect(await screen.findByTestId('error')).toHaveTextContent(/needs permission/);
  expect(speech.start).not.toHaveBeenCalled();
  await press('key-7');
  await press('save');
  expect(await screen.findByText('Saved €7.00')).toBeOnTheScreen();
});

test('audio goes to the speech service only after the user has agreed, once', async () => {
  [1, 2, 3].forEach(() => speech.getSupportedLocales.mockResolvedValueOnce({ locales: [], installedLocales: [] }));
  await press('microphone');
  await press('cancel');
  expect(speech.start).not.toHaveBeenCalled();
  await press('microphone');
  await press('confirm');
  await waitFor(() => expect(speech.start.mock.calls).toMatchObject([[{ requiresOnDeviceRecognition: false }]]));
  await play('end');
  await startListening();
  expect(speech.start).toHaveBeenCalledTimes(2);
  await play('end');
});

test('another region’s model counts as on the device only on Android', async () => {
  speech.getSupportedLocales.mockResolvedValueOnce({ locales: ['en-GB'], installedLocales: ['en-GB'] });
  await press('microphone');
  expect(await screen.findByText(Platform.OS === 'ios' ? 'Use the speech service?' : /^Listening/)).toBeOnTheScreen();
  await play('end');
});

test('closing the editor turns the microphone off', async () => {
  await startListening();
  await press('close');
  expect(speech.abort).toHaveBeenCalledTimes(1);
});
