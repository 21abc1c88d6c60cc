import type { Catalogue } from '@/constants/text/en';

export const audio: Catalogue['audio'] = {
  play: 'Escuchar',
  playSlowly: 'Escuchar despacio',
  stop: 'Detener el audio',
  recording: 'Grabando',
  stopRecording: 'Terminar la grabación',
  cancelRecording: 'Cancelar la grabación',
  recordingFailed: 'No se grabó nada. Inténtalo de nuevo.',
  microphoneDenied: 'Para hablar, permite el acceso al micrófono en Ajustes.',
};
