import { Screen } from "@/components/layout/Screen";
import { OrgCodeCard } from "@/components/org/OrgCodeCard";
import { PartnerCard } from "@/components/org/PartnerCard";
import { AddPartnerSheet } from "@/components/org/PartnerSheets";
import { CardList } from "@/components/ui/CardList";
import { EmptyState } from "@/components/ui/EmptyState";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { Skeleton } from "@/components/ui/Skeleton";
import { useAppSelector } from "@/hooks/useAppStore";
import { useSheet } from "@/hooks/useSheet";
import {
  selectActiveOrgId,
  selectCollaborations,
  selectIsAdmin,
  selectOrg,
  selectOrgName,
} from "@/store/org/orgSelectors";

export function PartnersScreen() {
  const { openSheet } = useSheet();
  const org = useAppSelector(selectOrg);
  const ownOrgId = useAppSelector(selectActiveOrgId) ?? "";
  const isAdmin = useAppSelector(selectIsAdmin);
  const collaborations = useAppSelector(selectCollaborations);
  const hint = isAdmin
    ? "Add one with their partner code, or give them yours."
    : "An admin can add one.";

  return (
    <Screen caption={useAppSelector(selectOrgName)} title="Partners">
      <CardList
        items={collaborations}
        getKey={({ id }) => id}
        renderCard={(collaboration) => (
          <PartnerCard
            key={collaboration.id}
            collaboration={collaboration}
            ownOrgId={ownOrgId}
            isAdmin={isAdmin}
          />
        )}
        header={
          org && isAdmin ? (
            <OrgCodeCard org={org} kind="partnerCode" canRotate />
          ) : undefined
        }
        emptyState={
          org ? (
            <EmptyState
              icon="handshake-outline"
              title="No partners yet"
              message={`Partner organisations see each other's sensors, drawings and readings. ${hint}`}
            />
          ) : (
            <Skeleton />
          )
        }
      />
      {isAdmin && (
        <FloatingButton
          icon="plus"
          label="Add partner"
          onPress={() => openSheet(<AddPartnerSheet />)}
        />
      )}
    </Screen>
  );
}
