import { useState } from "react";

import { useWhenSignedIn } from "../../hooks/shared/useWhenSignedIn";
import { useMemberStore } from "../../stores/account/memberStore";
import {
  buyRight,
  selectHasActiveRight,
} from "../../stores/account/ownerRights";
import Button from "../../ui/Button";
import CardRow from "../../ui/CardRow";
import Stack from "../../ui/Stack";
import RequestDialog from "../shared/forms/RequestDialog";
import QueryState from "../shared/notices/QueryState";

const TERMS = { owner_1m: "1 month", owner_1y: "1 year" };

function describePrice({ price }) {
  return price ?? "Nothing is charged";
}

/** What is on sale, from the `query` that lists it. */
export default function Products({ query }) {
  const whenSignedIn = useWhenSignedIn();
  const isActive = useMemberStore(selectHasActiveRight);
  const [chosen, setChosen] = useState(null);

  function choose(product) {
    whenSignedIn(
      "hold your owner right",
      // The offer stays as it was made, so that trying it again buys it once.
      () =>
        setChosen({
          ...product,
          ownerRight: useMemberStore.getState().ownerRight,
        }),
    );
  }

  return (
    <Stack gap="small">
      <QueryState what="Purchases" query={query}>
        {query.data?.map((product) => (
          <CardRow
            key={product.id}
            title={TERMS[product.id]}
            detail={`${product.days} days · ${describePrice(product)}`}
            actions={
              <Button
                label={`Buy ${TERMS[product.id]}`}
                text="Buy"
                look={isActive ? "plain" : "main"}
                onPress={() => choose(product)}
              />
            }
          />
        ))}
      </QueryState>
      {chosen && (
        <RequestDialog
          icon="ribbon"
          label={`Buy ${TERMS[chosen.id]}`}
          text="Buy"
          title={`Buy ${TERMS[chosen.id]}?`}
          message={`${describePrice(chosen)}. ${
            selectHasActiveRight(chosen)
              ? `It adds ${chosen.days} days to your owner right.`
              : `Your owner right runs for ${chosen.days} days from now.`
          }`}
          onConfirm={() => buyRight(chosen.id, chosen.ownerRight)}
          onClose={() => setChosen(null)}
        />
      )}
    </Stack>
  );
}
