import { z } from 'zod';

const MIN_PASSWORD_LENGTH = 8;

export const PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters`;

export const newPasswordSchema = z
  .object({
    password: z
      .string()
      .min(
        MIN_PASSWORD_LENGTH,
        `Use ${MIN_PASSWORD_LENGTH} characters or more.`,
      ),
    repetition: z.string(),
  })
  .refine(({ password, repetition }) => password === repetition, {
    path: ['repetition'],
    message: 'The two passwords differ.',
  });
