import * as Haptics from 'expo-haptics';

export const haptics = {
  pick: (): void => void Haptics.selectionAsync(),
  press: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  succeed: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
