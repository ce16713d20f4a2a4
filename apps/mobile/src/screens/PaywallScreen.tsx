import { useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { BackupCard } from "@/components/backup/BackupCard";
import { Card } from "@/components/controls/Card";
import { Label } from "@/components/controls/Label";
import { PlanRow } from "@/components/entitlement/PlanRow";
import { StoreOffer } from "@/components/entitlement/StoreOffer";
import { Page } from "@/components/shell/Page";
import { space } from "@/design/tokens";
import { useAnalytics } from "@/lib/analytics/useAnalytics";
import { useEntitlementKeeper } from "@/lib/entitlement/useEntitlement";
import { useSignalPart } from "@/lib/state/useSignal";

export function PaywallScreen(): ReactNode {
  const analytics = useAnalytics();
  const isNew = useSignalPart(
    useEntitlementKeeper().standing,
    ({ cache }) => cache.kind === "none",
  );
  useEffect(
    () => analytics.track("paywall_shown", { reason: isNew ? "new" : "ended" }),
    [analytics, isNew],
  );

  return (
    <Page title={isNew ? "Try it free" : "Keep planning"} back={false}>
      <Label tone="softInk" style={styles.lead}>
        {isNew
          ? "No ads and no account. The planner is paid for by the people who use it."
          : "Your tasks are all still here. Choose a plan to open them again."}
      </Label>
      {!isNew && (
        <Card>
          <PlanRow />
        </Card>
      )}
      <StoreOffer termsHref="/paywall/terms" />
      {!isNew && <BackupCard exportOnly />}
    </Page>
  );
}

const styles = StyleSheet.create({ lead: { paddingHorizontal: space.tight } });
