export const scan = {
  title: 'Camera scan',
  direction: (from: string, to: string) => `${from} to ${to}`,
  take: 'Take photo',
  pick: 'Choose from gallery',
  again: 'Scan another',
  photo: 'Your photo',
  reading: 'Reading the text…',
  tapBlock: 'Tap marked text to translate it.',
  noText: 'No text detected, try closer',
  failed: 'This photo has not been read.',
  denied: { title: 'The camera is off', message: 'Allow it in Settings, or choose a photo.' },
  noCamera: { title: 'The camera did not start', message: 'You can choose a photo instead.' },
};
