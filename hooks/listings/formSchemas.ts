import { z } from 'zod';

import { createTextField } from '@/lib/utils/formFields';

// The limits are the server's.
export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;
const MAX_SHOP_NAME_LENGTH = 60;
const MAX_CONTACT_LINE_LENGTH = 200;

/** Loose, so that internationalized addresses pass. The server validates it fully. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export const emailFormSchema = z.object({
  email: createTextField(MAX_EMAIL_LENGTH).regex(
    EMAIL_PATTERN,
    'Enter an email address, like you@example.com.'
  ),
});

export const codeFormSchema = z.object({
  code: z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits from the email.`),
});

function createLineField(maxLength: number) {
  return createTextField(maxLength).overwrite((text) => text.replace(/\s+/g, ' '));
}

export const publicPageFormSchema = z
  .object({
    shopEnabled: z.boolean(),
    shopName: createLineField(MAX_SHOP_NAME_LENGTH),
    contactLine: createLineField(MAX_CONTACT_LINE_LENGTH),
  })
  .refine(({ shopEnabled, shopName }) => !shopEnabled || shopName !== '', {
    path: ['shopName'],
    message: 'Give your page a name.',
  });
