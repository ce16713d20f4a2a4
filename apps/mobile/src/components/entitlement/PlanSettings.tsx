import { router } from "expo-router";
import type { ReactNode } from "react";

import { Card } from "@/components/controls/Card";
import { CardRow } from "@/components/controls/CardRow";
import { Glyph } from "@/components/controls/Glyph";
import { Notice } from "@/components/controls/Notice";
import { usePurchase } from "@/lib/entitlement/usePurchase";

import { PlanRow } from "./PlanRow";

export function PlanSettings(): ReactNode {
  const purchase = usePurchase();
  return (
    <>
      <Card title="Your plan">
        <PlanRow />
        <CardRow
          label="Manage subscription"
          leading={<Glyph name="card-outline" />}
          leadsOn
          onPress={() => router.push("/subscription")}
        />
        <CardRow
          label="Restore purchases"
          leading={<Glyph name="refresh-outline" />}
          disabled={purchase.busy}
          onPress={() => purchase.send({ action: "restore" })}
        />
      </Card>
      {purchase.refusal && <Notice problem text={purchase.refusal} />}
    </>
  );
}
