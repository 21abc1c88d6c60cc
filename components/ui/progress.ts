import type { AccessibilityProps } from 'react-native';

export function toPercent(fraction: number): number {
  return Math.round(100 * Math.min(1, Math.max(0, fraction || 0)));
}

export function progressProps(fraction: number, label: string): AccessibilityProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': toPercent(fraction),
  };
}
