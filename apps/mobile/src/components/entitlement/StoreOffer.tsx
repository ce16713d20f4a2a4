import { useQuery } from "@tanstack/react-query";
import { router, type Href } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { Card } from "@/components/controls/Card";
import { CardRow } from "@/components/controls/CardRow";
import { Glyph } from "@/components/controls/Glyph";
import { Label } from "@/components/controls/Label";
import { Notice } from "@/components/controls/Notice";
import { Tap } from "@/components/controls/Tap";
import { corner, space } from "@/design/tokens";
import { TRIAL_DAYS } from "@/lib/entitlement/entitlement-service";
import { useEntitlementKeeper } from "@/lib/entitlement/useEntitlement";
import { STORE_UNAVAILABLE, usePurchase } from "@/lib/entitlement/usePurchase";
import { useSignal } from "@/lib/state/useSignal";

const RENEWAL = { subscription: "renews until you cancel", lifetime: "yours for good" };

/** What the user can still take from the store: the trial, a product, or an earlier purchase. */
export function StoreOffer({ termsHref }: { termsHref: Href }): ReactNode {
  const keeper = useEntitlementKeeper();
  const { cache, unlocked } = useSignal(keeper.standing);
  const purchase = usePurchase();
  const [chosenId, setChosenId] = useState<string>();
  const products = useQuery({
    queryKey: ["store-products"],
    queryFn: () => keeper.service.getProducts(),
    staleTime: 0,
  });

  const owned = unlocked ? cache.kind : "none";
  const offered = (products.data ?? []).filter(({ kind }) => kind !== owned);
  const chosen = offered.find(({ id }) => id === chosenId) ?? offered[0];
  const trialOffered = cache.kind === "none";
  const unavailable = products.isError || purchase.refusal === STORE_UNAVAILABLE;
  const disabled = unavailable || products.isPending || purchase.busy;

  function tryAgain(): void {
    purchase.reset();
    void products.refetch();
    void keeper.recheck();
  }

  return (
    <>
      {unavailable ? (
        <Notice problem text={STORE_UNAVAILABLE}>
          <Button label="Try again" look="plain" onPress={tryAgain} />
        </Notice>
      ) : (
        purchase.refusal && <Notice problem text={purchase.refusal} />
      )}
      {trialOffered && (
        <View style={styles.group}>
          <Card>
            <CardRow
              label={`${TRIAL_DAYS} days free`}
              detail="Everything is included. The trial ends by itself, and never turns into a subscription."
              leading={<Glyph name="gift-outline" size={24} tone="brand" />}
            />
          </Card>
          <Button
            label="Start trial"
            look="filled"
            disabled={disabled}
            onPress={() => purchase.send({ action: "trial" })}
          />
        </View>
      )}
      {owned !== "lifetime" && (
        <View style={styles.group}>
          {chosen && (
            <View role="radiogroup" aria-label="Plan">
              <Card title={trialOffered ? "Or choose a plan now" : "Choose a plan"}>
                {offered.map(({ id, kind, name, price }) => (
                  <Tap
                    key={id}
                    role="radio"
                    aria-label={`${name}, ${price}`}
                    aria-checked={id === chosen.id}
                    disabled={disabled}
                    onPress={() => setChosenId(id)}
                    style={styles.plan}
                  >
                    <CardRow
                      label={name}
                      detail={`${price}, ${RENEWAL[kind]}`}
                      leading={
                        <Glyph
                          name={id === chosen.id ? "radio-button-on" : "radio-button-off"}
                          size={24}
                          tone={id === chosen.id ? "brand" : "softInk"}
                        />
                      }
                    />
                  </Tap>
                ))}
              </Card>
            </View>
          )}
          <Button
            label="Buy"
            look={trialOffered ? "soft" : "filled"}
            disabled={disabled}
            onPress={() => chosen && purchase.send({ action: "buy", productId: chosen.id })}
          />
        </View>
      )}
      <View>
        <Label kind="small" tone="softInk" style={styles.centred}>
          This version has no real store: nothing is charged.
        </Label>
        <View style={styles.links}>
          <Button
            label="Restore"
            look="plain"
            disabled={disabled}
            onPress={() => purchase.send({ action: "restore" })}
          />
          <Button label="Terms" role="link" look="plain" onPress={() => router.push(termsHref)} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.cozy },
  plan: { borderRadius: corner.card },
  centred: { textAlign: "center" },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: space.wide },
});
