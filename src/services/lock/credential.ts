// A password as it is stored: SHA-256 over a random salt and the password.
import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytesAsync } from 'expo-crypto';
import { z } from 'zod';

const SALT_BYTES = 16;

export const CREDENTIAL_SHAPE = z.object({ salt: z.hex().length(SALT_BYTES * 2), hash: z.hash('sha256') });

export type Credential = z.infer<typeof CREDENTIAL_SHAPE>;

/** Normalised, since keyboards differ in whether "é" is one character or two. */
function hashOf(salt: string, password: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + password.normalize('NFC'));
}

export async function credentialFor(password: string): Promise<Credential> {
  const salt = Array.from(await getRandomBytesAsync(SALT_BYTES), (byte) => byte.toString(16).padStart(2, '0')).join('');
  return { salt, hash: await hashOf(salt, password) };
}

export async function matches({ salt, hash }: Credential, password: string): Promise<boolean> {
  return (await hashOf(salt, password)) === hash;
}
