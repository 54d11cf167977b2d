export const MODEL_AVATARS = {
  bolt: { icon: 'lightning-bolt', tint: 'sky' },
  brain: { icon: 'brain', tint: 'orange' },
  eye: { icon: 'eye-outline', tint: 'green' },
  globe: { icon: 'web', tint: 'blue' },
  feather: { icon: 'feather', tint: 'pink' },
  sparkle: { icon: 'creation', tint: 'violet' },
} as const;
