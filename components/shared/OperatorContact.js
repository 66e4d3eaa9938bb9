import { useServerData } from "../../hooks/shared/useServerData";
import { callApi } from "../../stores/api/callApi";
import Words from "../../ui/Words";

function fetchServerInfo() {
  return callApi("GET /server-info");
}

/** Says how to reach whoever runs the server, after a `lead` that says why. */
export default function OperatorContact({ lead }) {
  const contact = useServerData(["serverInfo"], fetchServerInfo).data
    ?.operatorContact;
  return (
    <Words kind="small" selectable>
      {lead} Contact whoever runs this server{contact ? `: ${contact}` : "."}
    </Words>
  );
}
