import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";

export function PrivacyScreen() {
  return (
    <Screen caption="Settings" title="Privacy">
      <ScrollBody>
        <Notice
          icon="shield-check-outline"
          message="Flankvane has no ads and no analytics, and it never follows your location."
        />
        <Section title="What leaves this phone">
          <ListRow
            icon="account-outline"
            title="Your account"
            subtitle="Your e-mail, password, name and units go to Firebase, a Google service. Your crew sees only your name."
          />
          <ListRow
            icon="map-marker-outline"
            title="What you add"
            subtitle="Drawings, readings, flags, warnings and acknowledgements go to your organisation, with any position you gave them."
          />
          <ListRow
            icon="access-point"
            title="Sensor readings"
            subtitle="A connected sensor's readings go to your organisation, which sees that your phone carries it."
          />
          <ListRow
            icon="map-outline"
            title="Map requests"
            subtitle="Mapbox sees which tiles you load, and counts that the app was used. Its telemetry is off."
          />
        </Section>
        <Section title="Who else can see it">
          <ListRow
            icon="handshake-outline"
            title="Partner organisations"
            subtitle="Only the layers that both admins agreed to, without anyone's name."
          />
          <ListRow
            icon="earth"
            title="The public"
            subtitle="Only the name, location and readings of a sensor that an admin has made public."
          />
        </Section>
        <Section title="What stays here">
          <ListRow
            icon="crosshairs-gps"
            title="Your position"
            subtitle="It is read only to fill in a form, and is sent only if you save that form."
          />
          <ListRow
            icon="wifi-lock"
            title="Wi-Fi passwords"
            subtitle="They go straight to the sensor, and are never stored or uploaded."
          />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
