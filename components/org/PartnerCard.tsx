import { View } from "react-native";
import { SHARED_LAYER_LABELS } from "@/constants/sharedLayers";
import {
  getPartner,
  type Collaboration,
  type SharedLayer,
} from "@/domain/orgs/collaboration";
import { formatList } from "@/domain/text";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";
import { useSheet } from "@/hooks/useSheet";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { useConfirm } from "../ui/ConfirmSheet";
import { ListRow } from "../ui/ListRow";
import { Notice } from "../ui/Notice";
import { DecisionButtons } from "./DecisionButtons";
import { SharedLayersSheet } from "./PartnerSheets";

const formatLayers = (layers: SharedLayer[]) =>
  formatList(layers.map((layer) => SHARED_LAYER_LABELS[layer].toLowerCase()));

export function PartnerCard({
  collaboration,
  ownOrgId,
  isAdmin,
}: {
  collaboration: Collaboration;
  ownOrgId: string;
  isAdmin: boolean;
}) {
  const { api } = useServices();
  const { openSheet } = useSheet();
  const confirm = useConfirm();
  const { status, layers, proposal } = collaboration;
  const { orgId: partnerOrgId, name } = getPartner(collaboration, ownOrgId);
  const isActive = status === "active";
  const isIncoming = proposal?.byOrgId === partnerOrgId;
  const dropProposal = () => api.call("dropProposal", { partnerOrgId });
  const withdraw = useAction(dropProposal, { showsErrorAsToast: true });

  const confirmRevocation = () =>
    confirm({
      title: `Stop sharing with ${name}?`,
      message: "Each side's data leaves the other's map at once.",
      confirmLabel: "Stop sharing",
      onConfirm: () => api.call("revokeCollaboration", { partnerOrgId }),
    });

  return (
    <Card role="group" aria-label={name}>
      <ListRow
        icon="handshake-outline"
        tone={isActive ? "live" : "neutral"}
        title={name}
        subtitle={
          isActive ? `Sharing ${formatLayers(layers)}` : "Nothing is shared yet"
        }
      />
      {proposal && (
        <Notice
          tone={isIncoming ? "accent" : "neutral"}
          message={
            isIncoming
              ? `They ask to share ${formatLayers(proposal.layers)}, both ways.`
              : `Waiting for them to accept ${formatLayers(proposal.layers)}.`
          }
        />
      )}
      {isAdmin && proposal && isIncoming && (
        <DecisionButtons
          acceptLabel="Accept"
          onAccept={() =>
            api.call("acceptProposal", {
              partnerOrgId,
              layers: proposal.layers,
            })
          }
          onDecline={dropProposal}
        />
      )}
      {isAdmin && proposal && !isIncoming && (
        <Button
          label="Withdraw request"
          variant="secondary"
          onPress={withdraw.run}
          isBusy={withdraw.isBusy}
        />
      )}
      {isAdmin && isActive && (
        <View className="flex-row gap-2">
          <Button
            label="Revoke"
            variant="secondary"
            onPress={confirmRevocation}
            className="grow"
          />
          <Button
            label="Change layers"
            variant="secondary"
            onPress={() =>
              openSheet(
                <SharedLayersSheet
                  partnerOrgId={partnerOrgId}
                  initialLayers={layers}
                />,
              )
            }
            className="grow"
          />
        </View>
      )}
    </Card>
  );
}
