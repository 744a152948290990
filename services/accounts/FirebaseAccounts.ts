import {
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from "firebase/auth";
import type { Account } from "@/domain/accounts/account";
import { RequestRefusedError, ServerUnreachableError } from "@/domain/errors";
import { getFirebaseErrorCode } from "../firebase/errorCode";
import type { Accounts } from "./Accounts";

const WRONG_CREDENTIALS = "Wrong e-mail or password.";

const REFUSAL_MESSAGES: Record<string, string> = {
  "auth/invalid-credential": WRONG_CREDENTIALS,
  "auth/wrong-password": WRONG_CREDENTIALS,
  "auth/user-not-found": WRONG_CREDENTIALS,
  "auth/invalid-email": "That is not an e-mail address.",
  "auth/user-disabled": "This account has been disabled.",
  "auth/email-already-in-use":
    "There is already an account with this e-mail. Sign in instead.",
  "auth/weak-password": "Choose a longer password.",
  "auth/password-does-not-meet-requirements": "Choose a stronger password.",
  "auth/too-many-requests":
    "Too many attempts. Wait a few minutes, or reset your password.",
  "auth/requires-recent-login": "Sign in again first.",
};

function rethrowAuthError(cause: unknown): never {
  const code = getFirebaseErrorCode(cause);
  if (code === "auth/network-request-failed")
    throw new ServerUnreachableError({ cause });
  const message = REFUSAL_MESSAGES[code];
  throw message ? new RequestRefusedError(message, { cause }) : cause;
}

function toAccount({ uid, email }: User): Account {
  return { userId: uid, email: email ?? "" };
}

export function createFirebaseAccounts(auth: Auth): Accounts {
  function requireUser(): User {
    if (!auth.currentUser)
      throw new RequestRefusedError("Sign in again first.");
    return auth.currentUser;
  }

  return {
    subscribe: (listener) =>
      onAuthStateChanged(auth, (user) =>
        listener(user ? toAccount(user) : undefined),
      ),
    async signUp({ email, password }) {
      const { user } = await createUserWithEmailAndPassword(
        auth,
        email,
        password,
      ).catch(rethrowAuthError);
      return toAccount(user);
    },
    async signIn({ email, password }) {
      const { user } = await signInWithEmailAndPassword(
        auth,
        email,
        password,
      ).catch(rethrowAuthError);
      return toAccount(user);
    },
    async sendPasswordReset(email) {
      await sendPasswordResetEmail(auth, email).catch((error: unknown) => {
        // The answer must not reveal which addresses have an account.
        if (getFirebaseErrorCode(error) !== "auth/user-not-found")
          rethrowAuthError(error);
      });
    },
    signOut: () => signOut(auth),
    async reauthenticate(password) {
      const user = requireUser();
      await reauthenticateWithCredential(
        user,
        EmailAuthProvider.credential(toAccount(user).email, password),
      ).catch(rethrowAuthError);
    },
    deleteAccount: () => deleteUser(requireUser()).catch(rethrowAuthError),
  };
}
