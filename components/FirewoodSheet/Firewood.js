import { useFire, useFirewoodState } from "../../hooks/shared/useFire";
import { useFireView } from "../../hooks/shared/useFireView";
import { useAccountStore } from "../../stores/account/accountStore";
import Footprint from "../shared/footprints/Footprint";
import AppSheet from "../shared/navigation/AppSheet";
import NightsLink from "../shared/NightsLink";
import CampFootprints from "./CampFootprints";
import OwnLog from "./OwnLog";

function MeadowFootprint() {
  const [footprint] = useFire().footprints;
  return (
    <>
      <OwnLog isInCamp={false} />
      {footprint && (
        <Footprint isOwn testID="footprint" footprint={footprint} />
      )}
    </>
  );
}

/** A camp's list begins on `date`, or else today. */
export default function Firewood({ date }) {
  const campId = useAccountStore(({ camp }) => camp?.id);
  const state = useFirewoodState();
  const view = useFireView();
  return (
    <AppSheet
      key={campId}
      title="Firewood"
      action={<NightsLink />}
      low={view && { height: view.sheetHeight, position: view.sheetTop }}
      hasOwnList={Boolean(campId)}
      tellsOfOffline={state === "offline"}
    >
      {campId ? <CampFootprints firstDate={date} /> : <MeadowFootprint />}
    </AppSheet>
  );
}
