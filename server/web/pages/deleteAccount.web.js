const form = document.querySelector("form");
const button = form.querySelector("button");
const outcome = document.querySelector("#outcome");

async function deleteAccount() {
  const response = await fetch("/auth/delete-account", {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(Object.fromEntries(new FormData(form))),
  });
  if (!response.ok) return (await response.json()).message;
  form.hidden = true;
  return "Your account has been deleted.";
}

form.addEventListener("submit", async (event) => {
  event.preventDefault();
  button.disabled = true;
  outcome.textContent = await deleteAccount().catch(
    () => "The server can't be reached. Please try again.",
  );
  outcome.scrollIntoView({ block: "nearest" });
  button.disabled = false;
});

const { operatorContact } = await (await fetch("/server-info")).json();
if (operatorContact) {
  document.querySelector("#contact").textContent =
    `Forgotten your password? Contact ${operatorContact}`;
}
