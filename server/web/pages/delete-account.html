<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your Focus Camp account</title>
    <style>
      * {
        box-sizing: border-box;
      }
      body {
        margin: 0;
        background: #08505d;
        color: #e7f1f3;
        font:
          1rem/1.5 system-ui,
          sans-serif;
      }
      main {
        max-width: 30rem;
        margin: 0 auto;
        padding: 1.5rem 1rem;
      }
      h1 {
        font-size: 1.5rem;
        line-height: 1.25;
      }
      form {
        display: grid;
        gap: 1rem;
        padding: 1rem;
        border-radius: 1rem;
        background: #092e34;
      }
      form[hidden] {
        display: none;
      }
      label {
        display: grid;
        gap: 0.25rem;
      }
      label.choice {
        display: flex;
        align-items: center;
        gap: 0.75rem;
        min-height: 2.75rem;
      }
      input,
      button {
        width: 100%;
        min-height: 2.75rem;
        padding: 0 0.75rem;
        border: 0;
        border-radius: 0.5rem;
        font: inherit;
      }
      input[type="checkbox"] {
        flex: none;
        width: 1.5rem;
        min-height: 1.5rem;
        margin: 0;
      }
      button {
        background: #ff8787;
        color: #092e34;
        font-weight: 700;
        cursor: pointer;
      }
      button:active,
      button:disabled {
        opacity: 0.7;
      }
      #outcome {
        font-weight: 700;
      }
    </style>
    <script type="module" src="/delete-account.js"></script>
  </head>
  <body>
    <main>
      <h1>Delete your Focus Camp account</h1>
      <p>
        This removes your profile, memberships, footprints, sparks, blocks,
        owner right and synced sessions from this server. Records on your phone
        stay there until you choose Erase local data in Settings.
      </p>
      <form method="post">
        <label
          >Email
          <input
            name="email"
            inputmode="email"
            autocomplete="username"
            autocapitalize="none"
            required
        /></label>
        <label
          >Password
          <input
            name="password"
            type="password"
            autocomplete="current-password"
            required
        /></label>
        <label class="choice"
          ><input type="checkbox" required /> I understand that this can't be
          undone</label
        >
        <button>Delete account</button>
      </form>
      <p id="outcome" role="status"></p>
      <p id="contact"></p>
    </main>
  </body>
</html>
