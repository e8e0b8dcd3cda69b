// The page's script. It is text so that the bundled program needs no file beside it.

export const SCRIPT = `
const byId = (id) => document.getElementById(id);
const where = new URLSearchParams(document.body.dataset);
const drawn = {};

// Rows that have not changed stay in place, so a playing video or an opened mail is left alone.
function draw(id, source) {
  if (drawn[id] === source) return;
  drawn[id] = source;
  const list = byId(id);
  const fresh = Object.assign(document.createElement('ul'), { innerHTML: source });
  const kept = new Map([...list.children].map((row) => [row.dataset.key, row]));
  const rows = [...fresh.children].map((row) => (row.dataset.key && kept.get(row.dataset.key)) || row);
  for (const row of [...list.children]) if (!rows.includes(row)) row.remove();
  rows.forEach((row, index) => list.children[index] === row || list.insertBefore(row, list.children[index]));
  if (id === 'thread') list.scrollTop = list.scrollHeight;
}

async function refresh() {
  const response = await fetch('/page/look?' + where + '&visible=' + !document.hidden, { method: 'POST' });
  for (const [id, source] of Object.entries(await response.json())) draw(id, source);
}

async function keepFresh() {
  await refresh().catch(() => {});
  setTimeout(keepFresh, 400);
}

async function send(fields) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  const answer = await fetch('/page/write?' + where, { method: 'POST', body }).then(
    (response) => response.json(),
    () => ({ message: 'The stand-in does not answer. Is it still running?' }),
  );
  byId('problem').textContent = answer.message ?? '';
  if (!answer.written && fields.text) byId('text').value ||= fields.text;
  await refresh().catch(() => {});
}

function takeText() {
  const text = byId('text').value.trim();
  byId('text').value = '';
  return text;
}

byId('account').onchange = (event) => event.target.form.submit();
byId('composer').onsubmit = (event) => {
  event.preventDefault();
  const text = takeText();
  if (text) send({ text });
};
byId('file').onchange = ({ target }) => {
  if (target.files[0]) send({ text: takeText(), file: target.files[0] });
  target.value = '';
};
byId('place')?.addEventListener('click', () => send({ place: 'sample' }));
byId('thread').addEventListener('load', () => (byId('thread').scrollTop = byId('thread').scrollHeight), true);
document.addEventListener('click', async ({ target }) => {
  const button = target.closest('button');
  if (button?.dataset.choice) send({ choice: button.dataset.choice, title: button.textContent });
  if (!button?.dataset.copy) return;
  await navigator.clipboard.writeText(button.dataset.copy);
  button.querySelector('i').textContent = 'Copied';
});
keepFresh();
`;
