export const audio = {
  play: 'Play audio',
  playSlowly: 'Play slowly',
  stop: 'Stop audio',
  recording: 'Recording',
  stopRecording: 'Stop recording',
  cancelRecording: 'Cancel recording',
  recordingFailed: 'Nothing was recorded. Try again.',
  microphoneDenied: 'Allow the microphone in Settings to speak to Wordwren.',
};
