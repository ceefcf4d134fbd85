<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Homeshelf preview</title>
    <style>
      :root {
        color-scheme: light dark;
        font:
          14px/1.5 system-ui,
          sans-serif;
        --line: color-mix(in srgb, CanvasText 22%, Canvas);
      }
      body {
        margin: 0;
        padding: 16px;
        display: flex;
        flex-wrap: wrap;
        gap: 32px;
        justify-content: center;
        align-items: flex-start;
      }
      iframe {
        width: 390px;
        max-width: 100%;
        height: min(844px, 100vh - 34px);
        border: 1px solid var(--line);
        border-radius: 20px;
      }
      form {
        width: 380px;
      }
      h1 {
        font-size: 18px;
        margin: 8px 0;
      }
      fieldset {
        border: 0;
        border-top: 1px solid var(--line);
        margin: 14px 0 0;
        padding: 6px 0 0;
        display: grid;
        gap: 8px;
        justify-items: start;
      }
      legend {
        font-weight: 600;
        padding: 0 8px 0 0;
      }
      p,
      pre {
        margin: 0;
      }
      pre {
        white-space: pre-wrap;
        overflow-wrap: anywhere;
        font-size: 12px;
      }
      button,
      input,
      select {
        font: inherit;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Homeshelf" allow="autoplay; fullscreen"></iframe>
    <form>
      <h1>Simulated phone</h1>
      <pre id="notes"></pre>
      <fieldset>
        <legend>Network</legend>
        <div>
          <label><input type="radio" name="network" value="wifi" /> Wi-Fi</label>
          <label><input type="radio" name="network" value="cellular" /> Cellular</label>
          <label><input type="radio" name="network" value="none" /> Airplane mode</label>
        </div>
        <label><input type="checkbox" name="localNetworkDenied" /> Local-network permission denied</label>
        <p>Received so far: <output name="received" aria-live="off"></output></p>
      </fieldset>
      <fieldset>
        <legend>Camera roll (<output name="photoCount"></output>)</legend>
        <label>Add photos or videos <input type="file" name="photo" accept="image/*,video/*" multiple /></label>
        <label
          >Access
          <select name="photoAccess">
            <option value="undetermined">Not asked yet</option>
            <option value="granted">Granted</option>
            <option value="denied">Denied</option>
          </select>
        </label>
      </fieldset>
      <fieldset>
        <legend>Another app</legend>
        <label>Share files to Homeshelf <input type="file" name="share" multiple /></label>
      </fieldset>
      <fieldset>
        <legend>System</legend>
        <label><input type="checkbox" name="diskFull" /> The phone's disk is full</label>
        <button type="button" name="suspend">Suspend and resume the app</button>
        <button type="button" name="background">Run the background backup</button>
      </fieldset>
      <p id="problem" role="alert"></p>
    </form>
    <script type="module">
      const { token, notes } = JSON.parse(document.getElementById('preview-settings').textContent);
      const form = document.forms[0];
      const problem = document.getElementById('problem');
      document.getElementById('notes').textContent = notes.join('\n');

      async function send(name, value = '', body) {
        try {
          const reply = await fetch(`/_preview/controls?${new URLSearchParams({ name, value })}`, {
            method: 'POST',
            headers: { Authorization: `Bearer ${token}` },
            body,
          });
          if (!reply.ok) throw new Error(await reply.text());
          const { backgroundScheduled, ...shown } = await reply.json();
          form.elements.background.disabled = !backgroundScheduled;
          for (const [key, now] of Object.entries(shown)) {
            form.elements[key][typeof now === 'boolean' ? 'checked' : 'value'] = now;
          }
          problem.textContent = '';
        } catch (error) {
          problem.textContent = `The preview host did not do this: ${error.message}`;
        }
      }

      form.addEventListener('change', async ({ target }) => {
        if (target.type !== 'file')
          return send(target.name, target.type === 'checkbox' ? target.checked : target.value);
        for (const file of target.files) await send(target.name, file.name, file);
        target.value = '';
      });
      form.addEventListener('click', ({ target }) => target.type === 'button' && send(target.name));
      setInterval(send, 1000, 'status');
      send('status');
    </script>
  </body>
</html>
