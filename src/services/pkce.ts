import * as Crypto from 'expo-crypto';

import type { SecureStorage } from './secure-storage';

/** Returns the secret that ties an emailed sign-in link to this installation. */
export async function getCodeVerifier(storage: SecureStorage): Promise<string> {
  const storedVerifier = await storage.getItem('codeVerifier');
  if (storedVerifier) return storedVerifier;
  const verifier = Crypto.randomUUID() + Crypto.randomUUID();
  await storage.setItem('codeVerifier', verifier);
  return verifier;
}

export async function createCodeChallenge(verifier: string): Promise<string> {
  const digest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: Crypto.CryptoEncoding.BASE64,
  });
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}
