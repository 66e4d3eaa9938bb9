import { createElement } from "react";

import { useNavigationStore } from "../../stores/navigationStore";
import SessionEndDialog from "../SceneScreen/SessionEndDialog";
import PageStack from "./PageStack";

/** All that can lie over the Scene. Nothing is loaded until it is opened. */
export default function Overlays({ pages, sheets }) {
  const hasUsedPages = useNavigationStore(
    (navigation) => navigation.hasUsedPages,
  );
  const sheet = useNavigationStore((navigation) => navigation.sheet);
  return (
    <>
      {hasUsedPages && <PageStack pages={pages} />}
      {sheet &&
        createElement(sheets[sheet.name](), {
          ...sheet.params,
          key: JSON.stringify(sheet),
        })}
      <SessionEndDialog />
    </>
  );
}
