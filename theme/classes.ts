import type { Hue } from './palette';

// Tailwind only sees class names that are written out in full.

export const textClass = {
  strong: 'text-strong',
  body: 'text-body',
  muted: 'text-muted',
  accent: 'text-accent',
  success: 'text-success',
  danger: 'text-danger',
  warning: 'text-warning',
  info: 'text-info',
  'on-fill': 'text-on-fill',
  'on-camera': 'text-on-camera',
};

export type Tone = keyof typeof textClass;

export const tintClass: Record<Hue, string> = {
  accent: 'bg-accent-tint',
  success: 'bg-success-tint',
  danger: 'bg-danger-tint',
  warning: 'bg-warning-tint',
  info: 'bg-info-tint',
};

export const fillClass: Record<Hue, string> = {
  accent: 'bg-accent',
  success: 'bg-success',
  danger: 'bg-danger',
  warning: 'bg-warning',
  info: 'bg-info',
};
