import { storeToken } from '../src/device/keychain';
import { useAccountLink } from '../src/session/links';
import { useSession } from '../src/stores/session';

/** Leaves the device as it is before the app starts. */
export async function startSignedOut() {
  useSession.setState(useSession.getInitialState());
  useAccountLink.setState({ link: undefined });
}

export async function startSignedIn() {
  await startSignedOut();
  await storeToken('token');
}
