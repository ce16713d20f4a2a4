import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Label } from "@/components/controls/Label";
import { Page } from "@/components/shell/Page";
import { space } from "@/design/tokens";
import { OFFLINE_DAYS, TRIAL_DAYS } from "@/lib/entitlement/entitlement-service";

const TERMS = {
  Payment:
    "This version has no real store. Prices are examples, no payment details are asked for, and nothing is charged.",
  "Free trial": `The trial lasts ${TRIAL_DAYS} days and can be taken once. It ends by itself.`,
  Plans:
    "A subscription renews every year until you cancel. A one-time purchase never ends. Both include everything.",
  Offline: `Your plan keeps working for ${OFFLINE_DAYS} days after the store last confirmed it, or until it ends if that is sooner.`,
  "Your tasks":
    "Your tasks are yours. They are kept when a plan ends, and you can always export a backup. They are stored on your devices and in your own cloud, and are never sold or shared.",
};

export function TermsScreen(): ReactNode {
  return (
    <Page title="Terms">
      {Object.entries(TERMS).map(([heading, text]) => (
        <View key={heading} style={styles.term}>
          <Label kind="strong" heading={2}>
            {heading}
          </Label>
          <Label tone="softInk">{text}</Label>
        </View>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({ term: { gap: space.tight, paddingHorizontal: space.tight } });
