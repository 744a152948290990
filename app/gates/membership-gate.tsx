import { useNavigation } from "@react-navigation/native";
import { SignOutButton } from "@/components/account/SignOutButton";
import { Screen } from "@/components/layout/Screen";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Skeleton } from "@/components/ui/Skeleton";
import { formatCount } from "@/domain/text";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectMembership } from "@/store/org/orgSelectors";
import { selectSession } from "@/store/session/sessionSlice";
import { selectIsScopeLoaded } from "@/store/sync/replicaSlice";
import { selectRefusedEntries } from "@/store/sync/syncSelectors";
import { JoinOrg } from "./join-org";
import { WaitingForApproval } from "./waiting-for-approval";

const TITLES = {
  loading: "Finding your crew",
  pending: "Waiting for approval",
  unaffiliated: "Join your crew",
};

/** What a signed-in user sees until they are an active member. */
export function MembershipGateScreen() {
  const navigation = useNavigation();
  const { account } = useAppSelector(selectSession);
  const membership = useAppSelector(selectMembership);
  const isKnown = useAppSelector((state) =>
    selectIsScopeLoaded(state, {
      collection: "memberships",
      id: account?.userId,
    }),
  );
  const refusedCount = useAppSelector(selectRefusedEntries).length;

  function getStage(): keyof typeof TITLES {
    if (membership?.status === "pending") return "pending";
    return isKnown && membership?.status !== "active"
      ? "unaffiliated"
      : "loading";
  }
  const stage = getStage();

  return (
    <Screen
      caption={account?.email ?? ""}
      title={TITLES[stage]}
      leading={null}
      actions={
        <IconButton
          surface="header"
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate("Settings")}
        />
      }
    >
      <ScrollBody>
        {stage !== "loading" && refusedCount > 0 && (
          <Card>
            <ListRow
              icon="cloud-alert"
              tone="accent"
              title={`${formatCount(refusedCount, "change")} could not be sent`}
              subtitle="Still saved on this phone."
              onPress={() => navigation.navigate("Sync")}
            />
          </Card>
        )}
        {stage === "loading" && <Skeleton count={2} height={160} />}
        {stage === "pending" && <WaitingForApproval />}
        {stage === "unaffiliated" && (
          <JoinOrg formerOrgName={membership?.orgName} />
        )}
        <SignOutButton />
      </ScrollBody>
    </Screen>
  );
}
