import { useServerInfo } from "../../hooks/shared/useServerInfo";
import Words from "../../ui/Words";

/** Says how to reach whoever runs the server, after a `lead` that says why. */
export default function OperatorContact({ lead }) {
  const contact = useServerInfo()?.operatorContact;
  return (
    <Words kind="small" selectable>
      {lead} Contact whoever runs this server{contact ? `: ${contact}` : "."}
    </Words>
  );
}
