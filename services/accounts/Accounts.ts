import type { Account, Credentials } from "@/domain/accounts/account";
import type { Unsubscribe } from "@/domain/types";

/** Each method rejects with a `UserFacingError` that names the cause. */
export interface Accounts {
  /** Reports the restored account, which can take 30 s on a dead link, and then each change. */
  subscribe: (listener: (account: Account | undefined) => void) => Unsubscribe;
  signUp: (credentials: Credentials) => Promise<Account>;
  signIn: (credentials: Credentials) => Promise<Account>;
  sendPasswordReset: (email: string) => Promise<void>;
  signOut: () => Promise<void>;
  reauthenticate: (password: string) => Promise<void>;
  deleteAccount: () => Promise<void>;
}
