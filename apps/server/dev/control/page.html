<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>HOA Board development</title>
    <style>
      body {
        max-width: 680px;
        margin: 0 auto;
        padding: 16px;
        background: #f5f5f1;
        color: #15201b;
        font:
          16px/1.4 system-ui,
          sans-serif;
        overflow-wrap: anywhere;
      }
      section {
        margin: 12px 0;
        padding: 16px;
        border-radius: 18px;
        background: #fff;
      }
      h2 {
        margin: 0 0 8px;
        font-size: 17px;
      }
      p,
      summary {
        margin: 8px 0;
      }
      button,
      input {
        min-height: 44px;
        margin: 4px 8px 4px 0;
        padding: 0 14px;
        border: 0;
        border-radius: 14px;
        background: #e0efe7;
        color: #14634b;
        font: inherit;
      }
      button,
      summary {
        cursor: pointer;
      }
      pre {
        white-space: pre-wrap;
      }
      iframe {
        width: 100%;
        height: 560px;
        border: 0;
      }
      section > div:empty::before {
        content: 'None yet.';
        color: #56625c;
      }
    </style>
  </head>
  <body>
    <h1>HOA Board development</h1>
    <section>
      <h2>Demo sign-ins</h2>
      <div id="demo"></div>
    </section>
    <section>
      <h2>Bank files for the demo's open month</h2>
      <p>
        <a href="/dev/bank-files/operating.qfx">Operating (QFX)</a> ·
        <a href="/dev/bank-files/reserves.csv">Reserves (CSV)</a>
      </p>
    </section>
    <section>
      <h2>Clock</h2>
      <p id="now"></p>
      <form id="clock">
        <input name="now" type="datetime-local" aria-label="New server time" required /><button>
          Set the clock
        </button>
      </form>
    </section>
    <section>
      <h2>Run a job</h2>
      <div id="jobs"></div>
      <output id="job-result"></output>
    </section>
    <section>
      <h2>Sent e-mails, newest first</h2>
      <div id="emails"></div>
    </section>
    <section>
      <h2>Sent pushes, newest first</h2>
      <div id="pushes"></div>
    </section>
    <script type="module">
      const REFRESH_INTERVAL_MS = 2000;

      const getElement = (id) => document.getElementById(id);
      const fetchJson = async (path) => (await fetch(path)).json();

      function createElement(tagName, properties, ...children) {
        const element = Object.assign(document.createElement(tagName), properties);
        element.append(...children);
        return element;
      }

      function renderEmail({ to, subject, text, html, attachmentNames }) {
        return createElement(
          'details',
          {},
          createElement('summary', {}, [subject, to, ...attachmentNames].join(' · ')),
          createElement('iframe', { sandbox: '', loading: 'lazy', srcdoc: html, title: subject }),
          createElement('pre', {}, text),
        );
      }

      function renderPush({ title, body, data }) {
        return createElement('p', {}, createElement('b', {}, title), ` · ${body} (${data.kind})`);
      }

      /** Adds only new items, so that an expanded e-mail stays expanded. */
      async function prependNewItems(listName, renderItem) {
        const { items } = await fetchJson(`/dev/${listName}`);
        const list = getElement(listName);
        // A restarted server begins with empty lists.
        if (items.length < list.childElementCount) {
          list.replaceChildren();
        }
        list.prepend(...items.slice(list.childElementCount).reverse().map(renderItem));
      }

      async function refreshPage() {
        const { now, demo } = await fetchJson('/dev/status');
        getElement('now').textContent = `The server's time is ${new Date(now).toLocaleString()}.`;
        const rows = demo.map(({ label, value }) =>
          createElement('p', {}, `${label}: `, createElement('b', {}, value)),
        );
        if (getElement('demo').childElementCount === 0) {
          getElement('demo').append(...rows);
        }
        await prependNewItems('emails', renderEmail);
        await prependNewItems('pushes', renderPush);
      }

      async function runJob(jobName) {
        getElement('job-result').value = `Running ${jobName}…`;
        const response = await fetch(`/dev/jobs/${jobName}`, { method: 'POST' });
        getElement('job-result').value = `${jobName} ${response.ok ? 'finished' : 'failed'}.`;
      }

      async function setClock(event) {
        event.preventDefault();
        const body = JSON.stringify({ now: new Date(event.target.elements.now.value) });
        await fetch('/dev/clock', { method: 'PUT', headers: { 'content-type': 'application/json' }, body });
        await refreshPage();
      }

      const { jobNames } = await fetchJson('/dev/status');
      getElement('jobs').append(
        ...jobNames.map((jobName) => createElement('button', { onclick: () => runJob(jobName) }, jobName)),
      );
      getElement('clock').addEventListener('submit', setClock);
      await refreshPage();
      setInterval(refreshPage, REFRESH_INTERVAL_MS);
    </script>
  </body>
</html>
