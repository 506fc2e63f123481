import { string } from 'yup';

const MAX_NAME_LENGTH = 200;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;

// The server counts Unicode code points, and String.length counts UTF-16 units.
const countCharacters = (text = '') => [...text].length;

/** A required name or title. `requiredMessage` shows when it is blank. */
export function createNameSchema(requiredMessage: string) {
  return string()
    .trim()
    .required(requiredMessage)
    .test(
      'max',
      `Use at most ${MAX_NAME_LENGTH} characters`,
      (name) => countCharacters(name) <= MAX_NAME_LENGTH,
    );
}

export const optionalEmailSchema = string()
  .trim()
  .matches(/^[^\s@]+@[^\s@]+$/, {
    message: 'Enter a valid email address',
    excludeEmptyString: true,
  });

export const emailSchema = optionalEmailSchema.required('Enter your email address');

export const newPasswordSchema = string()
  .test(
    'min',
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
    (password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
  )
  .test(
    'max',
    'Use a shorter password',
    (password = '') => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
  );
