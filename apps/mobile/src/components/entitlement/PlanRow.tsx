import type { ReactNode } from "react";

import { CardRow } from "@/components/controls/CardRow";
import { Glyph } from "@/components/controls/Glyph";
import { usePlanSummary } from "@/lib/entitlement/useEntitlement";

/** The user's plan, and when it ends, renews or ended. */
export function PlanRow(): ReactNode {
  const plan = usePlanSummary();
  return (
    plan && (
      <CardRow
        label={plan.name}
        detail={plan.state}
        leading={<Glyph name="ribbon-outline" tone="brand" />}
      />
    )
  );
}
