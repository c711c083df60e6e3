import Biometrics from "react-native-biometrics";
import type { AppLock } from "./types";

/** Android's two permanent causes, and iOS's LAErrorPasscodeNotSet. */
const NOT_ENROLLED_PATTERN = /NONE_ENROLLED|NO_HARDWARE|Code=-5\b/;

const biometrics = new Biometrics({ allowDeviceCredentials: true });

export const appLock: AppLock = {
  async authenticate(promptMessage) {
    const { error = "" } = await biometrics.isSensorAvailable();
    if (NOT_ENROLLED_PATTERN.test(error)) return "notEnrolled";
    // The prompt resolves when the user cancels, and rejects when the system does.
    return biometrics.simplePrompt({ promptMessage }).then(
      ({ success }) => (success ? "verified" : "refused"),
      () => "refused",
    );
  },
};
