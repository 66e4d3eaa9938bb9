// Who may have owner rights for nothing: nobody, anybody, or whoever is at the machine.
const LOOPBACK = /^((::ffff:)?127(\.\d+){3}|\[?::1\]?|(.+\.)?localhost)$/;
const PROXY_HEADER =
  /^(forwarded|via|x-forwarded-.*|x-real-ip|.*-(client|connecting)-ip)$/;

/** Whether an address or a host's name can only mean this machine. */
export function isLoopback(host) {
  return LOOPBACK.test(host);
}

function namesThisMachine(url) {
  return URL.canParse(url) && isLoopback(new URL(url).hostname);
}

/** Whether a raw request was made on this machine. A proxy connects from loopback too, so every sign of one counts. */
export function isFromThisMachine({ socket, headers, httpVersion }) {
  const urls = [`http://${headers.host}`, headers.origin, headers.referer];
  return (
    isLoopback(socket.remoteAddress) &&
    urls.filter(Boolean).every(namesThisMachine) &&
    !Object.keys(headers).some((name) => PROXY_HEADER.test(name)) &&
    // Left to its defaults, nginx adds no header, but it speaks HTTP/1.0.
    httpVersion !== "1.0"
  );
}

/** Whether the server takes receipts that cost nothing from this Fastify `request`. */
export function acceptsLocalReceipts({ settings, request }) {
  if (settings.ownerRights === "this-machine")
    return isFromThisMachine(request.raw);
  return settings.ownerRights === "local";
}
