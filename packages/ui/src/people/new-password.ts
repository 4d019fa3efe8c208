import { password } from '@debris/core/input/fields';

/** A field for choosing a password. Its eye button shows what is typed, so it is asked for once. */
export const NEW_PASSWORD = {
  label: 'New password',
  hint: `At least ${password.minLength} characters. A few words work well.`,
  secureTextEntry: true,
  autoComplete: 'new-password',
  submits: true,
} as const;
