import { removeRows } from "@/database/storedRow";
import type {
  Credentials,
  Profile,
  SignUpForm,
} from "@/domain/accounts/account";
import { logError } from "@/domain/errors";
import { preferencesSchema } from "@/domain/preferences";
import { getRecordEntryId } from "@/domain/sync/outboxEntry";
import { setWeatherReminder } from "../device/deviceThunks";
import { preferencesChanged } from "../device/preferencesSlice";
import { selectProfile } from "../org/orgSelectors";
import type { AppThunk } from "../runtime/context";

export const restoreSession =
  (): AppThunk =>
  (_dispatch, _getState, { session }) =>
    session.restore();

export const updateProfile =
  (changes: Partial<Omit<Profile, "id">>): AppThunk =>
  async (_dispatch, getState, { session }) => {
    const { outbox, context } = session.requireUser();
    await outbox.update(() => ({
      put: [
        {
          ...outbox.createEntryFields(
            getRecordEntryId("users", context.userId),
            "Your name and units",
          ),
          kind: "profile",
          profile: {
            ...selectProfile(getState()),
            ...changes,
            id: context.userId,
          },
        },
      ],
    }));
  };

export const signIn =
  (credentials: Credentials): AppThunk =>
  async (_dispatch, _getState, { services, session }) => {
    await session.open(await services.accounts.signIn(credentials));
  };

export const signUp =
  ({ displayName, ...credentials }: SignUpForm): AppThunk =>
  async (dispatch, _getState, { services, session }) => {
    await session.open(await services.accounts.signUp(credentials));
    await dispatch(updateProfile({ displayName }));
  };

export const signOut =
  (unsentWork: "keep" | "discard"): AppThunk =>
  async (dispatch, _getState, { services, session }) => {
    const { userDatabase } = session.requireUser().context;
    dispatch(preferencesChanged({ isWatchModeOn: false }));
    dispatch(setWeatherReminder(false)).catch(logError);
    // The session closes first, so that the sign-out is not taken for the server's.
    await session.close().finally(services.accounts.signOut);
    if (unsentWork === "discard") await userDatabase.removeUnsent();
  };

export const deleteAccount =
  (password: string): AppThunk =>
  async (dispatch, _getState, { services, session }) => {
    const { accounts, api, storage, tilePacks } = services;
    const { userDatabase } = session.requireUser().context;
    await accounts.reauthenticate(password);
    await api.call("deleteAccountData", {});
    await session.close();

    await dispatch(setWeatherReminder(false));
    dispatch(preferencesChanged(preferencesSchema.parse({})));
    await Promise.all([
      accounts.deleteAccount().finally(accounts.signOut),
      userDatabase.removeAll(),
      removeRows(storage, "device"),
      tilePacks
        .listPackIds()
        .then((ids) => Promise.all(ids.map(tilePacks.remove))),
    ]);
  };
