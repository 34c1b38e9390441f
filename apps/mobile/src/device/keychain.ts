import * as Keychain from 'react-native-keychain';

const service = 'br.app.monitorfiscal.session';
const accessControl = Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET;

export const hasBiometrics = async (): Promise<boolean> =>
  (await Keychain.getSupportedBiometryType().catch(() => null)) !== null;

/** The system shows the prompt only if the token was stored behind biometrics. */
export async function readToken(prompt: Keychain.AuthenticationPrompt): Promise<string | null> {
  const stored = await Keychain.getGenericPassword({
    service,
    accessControl,
    authenticationPrompt: prompt,
  });
  return stored ? stored.password : null;
}

export async function eraseToken(): Promise<void> {
  await Keychain.resetGenericPassword({ service });
}

/** With a prompt, only the fingerprints or face enrolled today will release the token. */
export async function storeToken(
  token: string,
  prompt?: Keychain.AuthenticationPrompt,
): Promise<void> {
  // Android would otherwise reuse the previous key, with the protection it was made with.
  await eraseToken();
  const stored = await Keychain.setGenericPassword('session', token, {
    service,
    accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    storage: prompt ? Keychain.STORAGE_TYPE.AES_GCM : Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    ...(prompt && { accessControl, authenticationPrompt: prompt }),
  });
  if (!stored) {
    throw new Error('The keychain refused the token');
  }
}
