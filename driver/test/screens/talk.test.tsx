/** @jest-environment ./test/support/screenEnvironment.mjs */
import { expect, it } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../support/fakes/createFakeAdapters';
import { openTab, pressButton, pressDigits, renderApp, server } from '../support/renderApp';

async function renderTalk(adapters = createFakeAdapters()) {
  const app = await renderApp({ login: (await server.createOnDutyDriver()).login, adapters });
  await openTab('Talk');
  await screen.findByText('Connected');
  return app;
}

async function activateTalkButton(name: string) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () =>
    fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } }),
  );
}

async function recordWithScreenReader() {
  await activateTalkButton('Hold to talk');
  await screen.findByText('Tap to send');
  await activateTalkButton('Send recording');
}

async function renderTalkWithUnsentClip() {
  const { adapters, setNetworkMode } = await renderTalk();
  adapters.audioRecorder.setDurationMs(2000);
  await setNetworkMode('server_error');
  await recordWithScreenReader();
  await screen.findByText('Not sent');
  return { setNetworkMode };
}

it('is closed to a driver who is off duty', async () => {
  await renderApp(await server.createOffDutyDriver());

  await openTab('Talk');

  expect(await screen.findByText('Talk opens on duty')).toBeOnTheScreen();
});

it("states each member's duty state in words", async () => {
  await server.createOnDutyDriver({ state: 'break' }, { fullName: 'Anil Kumar' });

  await renderTalk();

  expect(await screen.findByLabelText('Anil Kumar, On break')).toBeOnTheScreen();
});

it('sends a clip through two screen reader activations', async () => {
  const { adapters } = await renderTalk();
  adapters.audioRecorder.setDurationMs(2000);

  await recordWithScreenReader();

  expect(await screen.findByRole('button', { name: /^Play clip from You/ })).toBeOnTheScreen();
});

it('sends a failed clip through Retry', async () => {
  const { setNetworkMode } = await renderTalkWithUnsentClip();

  await setNetworkMode('online');
  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: /^Play clip from You/ })).toBeOnTheScreen();
});

it('warns about an unsent clip at sign-out', async () => {
  await renderTalkWithUnsentClip();
  await openTab('Home');
  await pressButton('End duty');
  await pressDigits('1085');
  await pressButton('End duty');
  await pressButton('Done');
  await openTab('Profile');

  await pressButton('Sign out');

  expect(await screen.findByText(/^Not sent yet: .*1 clip/)).toBeOnTheScreen();
});

it('disables the talk button while disconnected', async () => {
  const { setNetworkMode } = await renderTalk();

  await setNetworkMode('offline');

  expect(screen.getByRole('button', { name: 'Hold to talk' })).toBeDisabled();
});

it('disables the talk button when the microphone is denied', async () => {
  const adapters = createFakeAdapters();
  adapters.audioRecorder.setPermission('denied');

  await renderTalk(adapters);

  await screen.findByRole('button', { name: 'Open Settings' });
  expect(screen.getByRole('button', { name: 'Hold to talk' })).toBeDisabled();
});

it('marks a clip that was missed while disconnected as new, without playing it', async () => {
  const { adapters, setNetworkMode } = await renderTalk();
  await setNetworkMode('offline');
  await server.createVoiceClip({ senderId: (await server.createDriver()).id, senderName: 'Joseph Dias' });

  await setNetworkMode('online');

  expect(await screen.findByRole('button', { name: /^Play new clip from Joseph/ })).toBeOnTheScreen();
  expect(adapters.audioPlayer.getPlayedSources()).toEqual([]);
});

it('names the speaker on another tab', async () => {
  await renderTalk();
  await openTab('Trips');

  await server.createVoiceClip({ senderId: (await server.createDispatcher()).id, senderRole: 'dispatcher' });

  expect(await screen.findByRole('button', { name: 'Speaking: Office. Skip' })).toBeOnTheScreen();
});
