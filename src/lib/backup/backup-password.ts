export const MIN_PASSWORD_LENGTH = 8;

interface PasswordErrors {
  password?: string;
  confirmation?: string;
}

/** Returns the error of the first invalid field, or null. Spaces count as characters. */
export function validateNewPassword(password: string, confirmation: string): PasswordErrors | null {
  const normalizedPassword = password.normalize("NFKC");
  if (Array.from(normalizedPassword).length < MIN_PASSWORD_LENGTH) {
    return { password: `Use ${MIN_PASSWORD_LENGTH} characters or more.` };
  }
  if (confirmation.normalize("NFKC") !== normalizedPassword) {
    return { confirmation: "The passwords don't match. Type the same one twice." };
  }
  return null;
}
