// The only place that knows Google's addresses. axios and the sign-in load on first use.
import Constants from "expo-constants";
import {Platform} from "react-native";

const clientId = () => Constants.expoConfig?.extra?.googleClientIds?.[Platform.OS];
let drive = null;

function connect() {
  const {accessToken, ...account} = require("./googleAccount").createGoogleAccount({
    clientId: clientId(),
    redirectUri: `${Constants.expoConfig.scheme}:/oauthredirect`,
    endpoints: {
      authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
      tokenEndpoint: "https://oauth2.googleapis.com/token",
    },
  });
  const baseUrl = "https://www.googleapis.com";
  return {...account, ...require("./driveClient").createDriveClient({baseUrl, accessToken})};
}

export const isDriveSetUp = () => Boolean(clientId());

/** `{signIn, signOut, upload, list, download, remove}` */
export const openDrive = () => (drive ??= connect());
