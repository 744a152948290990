import { sortBy } from "es-toolkit";
import type { PersonalAlertRow } from "@/domain/alerts/attention";
import { formatTimestamp } from "@/domain/time";
import { useMemberResponses } from "@/hooks/useAlerts";
import { useMinute } from "@/hooks/useClock";
import { Avatar } from "../ui/Avatar";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { Section } from "../ui/Section";

/** Those who have not answered come first: they are the ones to call. */
export function MemberResponses({ row }: { row: PersonalAlertRow }) {
  const now = useMinute();
  const { responses, acknowledgedCount } = useMemberResponses(row);
  return (
    <Section
      title={`${acknowledgedCount} of ${responses.length} have acknowledged`}
    >
      {sortBy(responses, [({ acknowledgedAt }) => acknowledgedAt ?? 0]).map(
        ({ member, acknowledgedAt }) => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.displayName} />}
            title={member.displayName}
            subtitle={
              acknowledgedAt === undefined
                ? "Has not answered"
                : `Acknowledged ${formatTimestamp(acknowledgedAt, now)}`
            }
            trailing={
              acknowledgedAt === undefined ? (
                <Icon name="help-circle-outline" color="accent" />
              ) : (
                <Icon name="check-circle" color="live" />
              )
            }
          />
        ),
      )}
    </Section>
  );
}
