import { createElement } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { useBackButton } from "../../../hooks/shared/useBackButton";
import {
  closePagesAndSheets,
  closeSheet,
  useNavigationStore,
} from "../../../stores/navigation/navigationStore";
import Layer from "../../../ui/Layer";
import TapShield from "../../../ui/TapShield";
import SessionEndDialog from "../../SceneScreen/SessionEndDialog";
import BrokenSheet from "../faults/BrokenSheet";
import Dispensable from "../faults/Dispensable";
import PageStack from "./PageStack";

function LoadedSheet({ load, params }) {
  return createElement(load(), params);
}

function SheetStack({ sheets, openSheets }) {
  useBackButton(closeSheet);
  return openSheets.map((sheet) => (
    <Layer key={sheet.name} isInUse={sheet === openSheets.at(-1)}>
      <ErrorBoundary FallbackComponent={BrokenSheet}>
        <LoadedSheet load={sheets[sheet.name]} params={sheet.params} />
      </ErrorBoundary>
    </Layer>
  ));
}

/** All that can lie over the Scene. Nothing is loaded until it is opened. */
export default function Overlays({ pages, sheets }) {
  const { hasUsedPages, openSheets } = useNavigationStore();
  return (
    <>
      {/* Closing unmounts the broken one, so that it can be opened afresh. */}
      {hasUsedPages && (
        <Dispensable onError={closePagesAndSheets}>
          <PageStack pages={pages} />
        </Dispensable>
      )}
      {openSheets.length > 0 && (
        <Dispensable onError={closePagesAndSheets}>
          <SheetStack sheets={sheets} openSheets={openSheets} />
        </Dispensable>
      )}
      <Dispensable>
        <SessionEndDialog />
      </Dispensable>
      <TapShield />
    </>
  );
}
