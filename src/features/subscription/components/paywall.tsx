import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../../components/button";
import { Card, ListCard } from "../../../components/card";
import { Column, Row } from "../../../components/layout";
import { ChoiceRow } from "../../../components/list-row";
import { Notice } from "../../../components/notice";
import { Screen } from "../../../components/screen";
import { Spinner } from "../../../components/spinner";
import { Text } from "../../../components/text";
import { usePalette } from "../../../theme/palette-provider";
import { SIZES } from "../../../theme/tokens";
import { PRO_FEATURES } from "../domain/pro-features";
import { useHasPro } from "../hooks/use-pro-gate";
import { useStoreFront } from "../hooks/use-store-front";

const PLAN_TITLES = { month: "Monthly", year: "Yearly" };

function FeatureList() {
  const { primary } = usePalette();
  return (
    <Card>
      {PRO_FEATURES.map(({ name, benefit }) => (
        <Row key={name} gap="md">
          <Check size={SIZES.icon} strokeWidth={2.5} color={primary} />
          <Column fill>
            <Text variant="strong">{name}</Text>
            <Text variant="caption" tone="muted">
              {benefit}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

export function Paywall({ onActivated }: { onActivated?(): void }) {
  const hasPro = useHasPro();
  const store = useStoreFront(onActivated);
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  const planId = chosenPlanId ?? store.plans[0]?.id;

  const actionBar =
    store.status === "waiting" ? (
      <>
        <Spinner label="Waiting for the store" />
        <Button variant="secondary" label="Cancel" onPress={store.cancelRequest} />
      </>
    ) : (
      <>
        {store.status === "nothingToRestore" && (
          <Notice message="The store has no subscription to restore." />
        )}
        {store.status === "unavailable" ? (
          <>
            <Notice kind="warning" message="Store unavailable, try later" />
            <Button label="Try again" onPress={store.reloadPlans} />
          </>
        ) : (
          <Button
            label="Subscribe"
            disabled={!planId}
            onPress={() => planId && store.purchasePlan(planId)}
          />
        )}
        <Button
          compact
          variant="text"
          label="Restore purchases"
          disabled={store.status === "loadingPlans"}
          onPress={store.restorePurchases}
        />
      </>
    );

  return (
    <Screen
      title="Aplomb Pro"
      subtitle="Faster and deeper assessments"
      actionBar={!hasPro && actionBar}
    >
      {hasPro && (
        <Notice message="Pro is active. Manage or cancel it in your app store's subscriptions." />
      )}
      <FeatureList />
      {!hasPro && store.status === "loadingPlans" && <Spinner label="Loading plans" />}
      {!hasPro && store.plans.length > 0 && (
        <View role="radiogroup" aria-label="Plan">
          <ListCard>
            {store.plans.map(({ id, price, period }) => (
              <ChoiceRow
                key={id}
                role="radio"
                title={PLAN_TITLES[period]}
                subtitle={`${price} a ${period}`}
                checked={id === planId}
                onPress={() => setChosenPlanId(id)}
              />
            ))}
          </ListCard>
        </View>
      )}
      <Text variant="caption" tone="muted" centered>
        Renews until you cancel it. If it ends, your past results stay readable and exportable.
      </Text>
    </Screen>
  );
}
