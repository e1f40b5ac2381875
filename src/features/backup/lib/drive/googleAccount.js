// Google's sign-in for installed apps: a code with PKCE, and no client secret.
import {AuthRequest, exchangeCodeAsync, refreshAsync} from "expo-auth-session";
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import {DriveError} from "./driveError";

const SCOPE = "https://www.googleapis.com/auth/drive.appdata";
const KEY = "drive.refreshToken";
// A phone set up from another's device backup must sign in, which gives it an identity of its own.
const KEYCHAIN = {keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY};
const RETRYABLE_CODES = ["internal_failure", "server_error", "temporarily_unavailable"];

/** `endpoints` is `{authorizationEndpoint, tokenEndpoint}`. */
export function createGoogleAccount({clientId, redirectUri, endpoints, timeoutMs = 30000}) {
  let tokens = null;

  // This does not revoke the grant, which would sign the user's other phones out as well.
  async function signOut() {
    tokens = null;
    await deleteItemAsync(KEY, KEYCHAIN);
  }

  async function awaitTokens(request) {
    let timer;
    const timeout = new Promise((_, reject) => (timer = setTimeout(reject, timeoutMs)));
    try {
      return await Promise.race([request, timeout]);
    } catch (error) {
      const code = error?.params?.error;
      if (code === "invalid_grant") throw new DriveError("signIn");
      const refused = typeof code === "string" && !RETRYABLE_CODES.includes(code);
      throw refused ? new DriveError("refused", code) : new DriveError("busy");
    } finally {
      clearTimeout(timer);
    }
  }

  /** Resolves to false when the user backs out. */
  async function signIn() {
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: [SCOPE],
      prompt: ["select_account", "consent"],
      extraParams: {access_type: "offline"},
    });
    const {type, params, error} = await request.promptAsync(endpoints);
    if (error && error.code !== "access_denied") throw new DriveError("refused", error.code);
    if (type !== "success") return false;

    const extraParams = {code_verifier: request.codeVerifier};
    const granted = await awaitTokens(
      exchangeCodeAsync({clientId, redirectUri, code: params.code, extraParams}, endpoints),
    );
    if (!granted.refreshToken || !granted.scope?.split(" ").includes(SCOPE)) {
      throw new DriveError("signIn");
    }
    await setItemAsync(KEY, granted.refreshToken, KEYCHAIN);
    tokens = granted;
    return true;
  }

  // The expiry is not held against the phone's clock: Drive answers 401, and the caller renews.
  async function accessToken({renew}) {
    if (tokens && !renew) return tokens.accessToken;
    // Android cannot decrypt a token that came with a device backup.
    const refreshToken = await getItemAsync(KEY, KEYCHAIN).catch(() => null);
    if (!refreshToken) throw new DriveError("signIn");
    try {
      tokens = await awaitTokens(refreshAsync({clientId, refreshToken}, endpoints));
    } catch (error) {
      if (error.kind === "signIn") await signOut();
      throw error;
    }
    if (tokens.refreshToken) await setItemAsync(KEY, tokens.refreshToken, KEYCHAIN);
    return tokens.accessToken;
  }

  return {signIn, signOut, accessToken};
}
