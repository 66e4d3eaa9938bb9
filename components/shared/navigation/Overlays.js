import { createElement } from "react";

import { useBackButton } from "../../../hooks/shared/useBackButton";
import {
  closeSheet,
  useNavigationStore,
} from "../../../stores/navigation/navigationStore";
import Layer from "../../../ui/Layer";
import TapShield from "../../../ui/TapShield";
import SessionEndDialog from "../../SceneScreen/SessionEndDialog";
import PageStack from "./PageStack";

function SheetStack({ sheets, openSheets }) {
  useBackButton(closeSheet);
  return openSheets.map((sheet) => (
    <Layer key={sheet.name} isInUse={sheet === openSheets.at(-1)}>
      {createElement(sheets[sheet.name](), sheet.params)}
    </Layer>
  ));
}

/** All that can lie over the Scene. Nothing is loaded until it is opened. */
export default function Overlays({ pages, sheets }) {
  const { hasUsedPages, openSheets } = useNavigationStore();
  return (
    <>
      {hasUsedPages && <PageStack pages={pages} />}
      {openSheets.length > 0 && (
        <SheetStack sheets={sheets} openSheets={openSheets} />
      )}
      <SessionEndDialog />
      <TapShield />
    </>
  );
}
