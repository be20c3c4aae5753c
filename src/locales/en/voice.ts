export const voice = {
  start: 'Enter by voice',
  stop: 'Stop listening',
  listening: 'Listening. Say the amount, category and note.',
  consentTitle: 'Use the speech service?',
  consentBody:
    'This device cannot recognise your language by itself, so what you say would go to its speech service, usually Google’s or Apple’s. Nothing else from your ledger is sent.',
  consent: 'Use it',
  nothing: "Didn't catch that.",
  takenAs: 'You named another currency. This amount is in %{code}.',
  failures: {
    denied: 'Voice entry needs permission for the microphone and speech. Allow it in the device’s settings, or type.',
    offline: 'The speech service cannot be reached. You can still type.',
    microphone: 'The microphone is busy or missing. You can still type.',
    language: 'This device cannot recognise speech in your language. You can still type.',
    unavailable: 'Speech recognition is not available here. You can still type.',
  },
};
