<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="data:," />
    <title>{{ texts.title }} · Kilotill</title>
    <style nonce="{{ nonce }}">
      {% include "upload.css" %}
    </style>
  </head>
  <body>
    <main>
      <svg role="img" aria-label="Kilotill" viewBox="0 0 48 48" fill="none" stroke="#fff" stroke-width="3.6" stroke-linecap="round" stroke-linejoin="round">
        <path d="M7 6h34c-1 5-5 7-9 7H16c-4 0-8-2-9-7zM24 13v5" />
        <rect x="9" y="18" width="30" height="25" rx="7" />
        <path d="M17 33a7 7 0 0 1 14 0M24 34l3-5" />
      </svg>
      <h1 id="title">{{ texts.title }}</h1>
      <p id="store">{{ texts.checking }}</p>
      <noscript>{{ texts.noScript }}</noscript>
      <p id="error" role="alert"></p>
      <p id="success" role="status"></p>
      <form hidden>
        <label>
          <input type="file" name="file" accept=".csv,.tsv,.txt,.xlsx,text/csv,text/comma-separated-values" />
          <strong id="file-name">{{ texts.choose }}</strong>
          <small>{{ texts.limits }}</small>
        </label>
        <button>{{ texts.upload }}</button>
        <small>{{ texts.note }}</small>
      </form>
    </main>
    <script type="module" nonce="{{ nonce }}">
      const texts = {{ texts | tojson }};
      const form = document.querySelector('form');
      const [input, button] = form.elements;

      function setText(id, text) {
        document.getElementById(id).textContent = text;
      }

      // Paths are relative, so that the page also works behind a path prefix.
      async function sendRequest(path, options) {
        const headers = {
          'X-Upload-Token': location.hash.slice(1),
          'Accept-Language': document.documentElement.lang,
        };
        try {
          const response = await fetch(path, { headers, ...options });
          if (response.ok) {
            return response;
          }
          if (response.status === 401) {
            form.hidden = true;
          }
          const knownMessage = { 401: texts.expired, 413: texts.tooLarge }[response.status];
          setText('error', knownMessage ?? (await response.json()).message);
        } catch {
          setText('error', texts.unreachable);
        }
        return null;
      }

      async function uploadFile(event) {
        event.preventDefault();
        const [file] = input.files;
        if (!file || file.size > {{ max_file_bytes }}) {
          setText('error', file ? texts.tooLarge : texts.noFile);
          return;
        }
        setText('error', '');
        Object.assign(button, { disabled: true, textContent: texts.uploading });
        if (await sendRequest('upload/file', { method: 'POST', body: new FormData(form) })) {
          form.hidden = true;
          setText('title', texts.received);
          setText('success', texts.receivedHelp);
        }
        Object.assign(button, { disabled: false, textContent: texts.upload });
      }

      form.addEventListener('submit', uploadFile);
      input.addEventListener('change', () => {
        setText('error', '');
        setText('file-name', input.files[0]?.name ?? texts.choose);
      });
      // A new link differs only in its fragment, which does not reload an open tab.
      addEventListener('hashchange', () => location.reload());

      const link = await (await sendRequest('upload/link'))?.json();
      setText('store', link?.storeName ?? '');
      if (link) {
        setText('title', texts[link.kind]);
        form.hidden = false;
      }
    </script>
  </body>
</html>
