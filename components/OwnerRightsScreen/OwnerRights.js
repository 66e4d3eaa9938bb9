import { useState } from "react";

import { useRequest } from "../../hooks/shared/useRequest";
import { useServerData } from "../../hooks/shared/useServerData";
import { useWhenSignedIn } from "../../hooks/shared/useWhenSignedIn";
import { MOST_OWNED_CAMPS } from "../../rules/camps/camp";
import { useMemberStore } from "../../stores/account/memberStore";
import {
  listProducts,
  restoreRight,
  selectHasActiveRight,
} from "../../stores/account/ownerRights";
import Button from "../../ui/Button";
import Problem from "../../ui/Problem";
import Stack from "../../ui/Stack";
import Words from "../../ui/Words";
import CreateCampButton from "../shared/CreateCampButton";
import Confirmation from "../shared/notices/Confirmation";
import AskOperator from "./AskOperator";
import Products from "./Products";
import RightStatus from "./RightStatus";

function RestorePurchases({ isActive }) {
  const whenSignedIn = useWhenSignedIn();
  // Whether the last restore found a right. A later purchase makes it old news.
  const [wasFound, setWasFound] = useState(null);
  const request = useRequest(async () => {
    setWasFound(null);
    setWasFound(selectHasActiveRight({ ownerRight: await restoreRight() }));
  });
  return (
    <Stack gap="tight">
      <Button
        label="Restore purchases"
        look="link"
        isBusy={request.isBusy}
        onPress={() =>
          whenSignedIn("restore your owner right", request.run, {
            isNew: false,
          })
        }
      />
      <Problem isCentered>{request.problem}</Problem>
      {wasFound === isActive && (
        <Confirmation isCentered>
          {wasFound
            ? "Your owner right is restored"
            : "This account has no active purchase to restore"}
        </Confirmation>
      )}
    </Stack>
  );
}

export default function OwnerRights() {
  const isActive = useMemberStore(selectHasActiveRight);
  const products = useServerData(["products"], listProducts);
  const isUnsold = products.data?.length === 0;
  return (
    <>
      <Stack>
        <Words>
          An owner right lets you create up to {MOST_OWNED_CAMPS} camps, change
          their settings and ban members.
        </Words>
        <RightStatus awaitsGrant={isUnsold && !isActive} />
        {isActive && <CreateCampButton look="main" />}
      </Stack>
      {isUnsold ? (
        <AskOperator isActive={isActive} />
      ) : (
        <Stack gap="small">
          <Words kind="heading">
            {isActive ? "Add time" : "Choose a term"}
          </Words>
          <Products query={products} />
          <RestorePurchases isActive={isActive} />
        </Stack>
      )}
    </>
  );
}
