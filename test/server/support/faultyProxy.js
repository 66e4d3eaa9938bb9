import { once } from "node:events";
import { connect, createServer } from "node:net";

/** A proxy on loopback in front of a test's PostgreSQL, whose connections can stop answering without closing. */
export async function startFaultyProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const links = [];
  let isFrozen = false;

  const proxy = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(target);
    const link = { ends: [near, far], isSilent: isFrozen };
    links.push(link);
    near.on("data", (data) => (link.isListener ||= data.includes("LISTEN")));
    for (const [from, to] of [link.ends, [far, near]]) {
      from.on("data", (data) => link.isSilent || to.write(data));
      from.on("end", () => link.isSilent || to.end());
      from.on("error", () => {});
    }
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  url.port = proxy.address().port;

  function silence(fits = () => true) {
    for (const link of links.filter(fits)) link.isSilent = true;
  }

  return {
    url: url.href,
    /** Silences the open connections that fit. New ones work. */
    silence,
    /** Silences new ones too, until `thaw`. */
    freeze() {
      isFrozen = true;
      silence();
    },
    thaw: () => (isFrozen = false),
    close() {
      proxy.close();
      for (const end of links.flatMap(({ ends }) => ends)) end.destroy();
    },
  };
}
