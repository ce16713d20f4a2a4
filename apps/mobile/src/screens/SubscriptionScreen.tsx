import type { ReactNode } from "react";

import { Card } from "@/components/controls/Card";
import { PlanRow } from "@/components/entitlement/PlanRow";
import { StoreOffer } from "@/components/entitlement/StoreOffer";
import { Page } from "@/components/shell/Page";

export function SubscriptionScreen(): ReactNode {
  return (
    <Page title="Your plan">
      <Card>
        <PlanRow />
      </Card>
      <StoreOffer termsHref="/terms" />
    </Page>
  );
}
