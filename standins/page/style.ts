// The page's style sheet. It is text so that the bundled program needs no file beside it.

export const STYLE = `
:root { color-scheme: light dark; --page: #f2f3f5; --card: #fff; --text: #1f2937; --muted: #5b626e; --line: #dfe2e7;
  --accent: #0c775d; --wall: #efeae2; --own: #d9fdd3; --link: #0b63b6; --danger: #b42318; }
@media (prefers-color-scheme: dark) {
  :root { --page: #141414; --card: #262626; --text: #f0f0f0; --muted: #b4b4c0; --line: #3a3a3a;
    --wall: #101a1f; --own: #0b4a3e; --link: #8ecbff; --danger: #f87171; }
}
* { box-sizing: border-box; margin: 0; padding: 0; min-width: 0; }
body { display: grid; grid-template-columns: minmax(0, 320px) 390px minmax(0, 320px); gap: 32px; justify-content: center;
  height: 100dvh; padding: 24px; background: var(--page); color: var(--text); font: 15px/1.4 Inter, system-ui, sans-serif; }
nav, aside { display: flex; flex-direction: column; gap: 12px; min-height: 0; }
h1 { font-size: 22px; }
h2 { font-size: 13px; color: var(--muted); margin-top: 4px; }
li { list-style: none; }
p { white-space: pre-wrap; overflow-wrap: anywhere; }
.muted, .empty, label, li span, small, header div span { color: var(--muted); font-size: 13px; }
input, select, button { font: inherit; font-size: 15px; color: var(--text); min-height: 44px; }
input, select { width: 100%; padding: 0 12px; border: 1px solid #8e8ea0; border-radius: 10px; background: var(--card); }
label { display: grid; gap: 4px; }
button { border: 0; border-radius: 10px; background: none; cursor: pointer; }
button:active, a:active { opacity: 0.7; }
:disabled { opacity: 0.6; cursor: default; }
button.primary { background: var(--accent); color: #fff; font-weight: 600; }
.card { background: var(--card); border: 1px solid var(--line); border-radius: 16px; }
form.card { display: grid; gap: 10px; padding: 14px; }
ul.card { overflow-y: auto; min-height: 46px; }
ul.card li + li { border-top: 1px solid var(--line); }
aside li, #people a, #people .empty { display: grid; gap: 2px; padding: 10px 14px; }
#people a { color: inherit; text-decoration: none; }
#people a > * { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; text-align: left; }
#people a:hover, #people [aria-current="true"], .code { background: #10a37f1f; }
.code { display: flex; align-items: center; justify-content: space-between; padding: 0 12px; margin: 4px 0; }
.code b { font: 600 22px ui-monospace, monospace; letter-spacing: 3px; }
.code i { font-style: normal; font-size: 13px; }
summary { cursor: pointer; font-size: 13px; padding: 4px 0; }

main { display: flex; flex-direction: column; max-height: 844px; overflow: hidden; border: 9px solid #202123;
  border-radius: 44px; background: var(--wall); box-shadow: 0 0 0 1px var(--line), 0 18px 48px #0003; }
main.facebook { --accent: #0866ff; --own: #0866ff24; --wall: var(--page); }
main.instagram { --accent: #a326b8; --own: #a326b82b; --wall: var(--page); }
header { display: flex; align-items: center; gap: 12px; padding: 20px 18px 12px; background: var(--card); }
header div { display: grid; }
.avatar, .round { display: grid; place-items: center; flex: none; width: 44px; height: 44px; border-radius: 50%; font-size: 22px; }
.avatar { background: var(--accent); color: #fff; font-weight: 600; }
.as { padding: 5px; border-top: 1px solid var(--line); background: var(--card); text-align: center; font-size: 13px; color: var(--muted); }
#thread { flex: 1; display: flex; flex-direction: column; gap: 6px; padding: 14px 12px; overflow-y: auto; }
#thread .empty { margin: auto; }
.bubble { display: grid; gap: 4px; max-width: 84%; padding: 7px 10px; border-radius: 14px; align-self: flex-start; background: var(--card); }
.bubble.customer { align-self: flex-end; background: var(--own); }
.bubble small, .bubble small span { justify-self: end; font-size: 12px; }
.bubble .read, .bubble button, .file { color: var(--link); font-weight: 600; }
.bubble button { border-top: 1px solid var(--line); border-radius: 0; }
.bubble img, .bubble video, .bubble audio { max-width: 100%; border-radius: 9px; }
.bubble .kind { text-transform: capitalize; }
.file { padding: 10px 0; overflow-wrap: anywhere; }
blockquote { padding: 4px 8px; border-left: 3px solid var(--accent); background: #8882; font-size: 13px; max-height: 44px; overflow: hidden; }
#problem:not(:empty) { padding: 8px 14px; background: var(--card); color: var(--danger); font-size: 13px; }
fieldset { display: flex; gap: 4px; padding: 10px 12px 16px 6px; border: 0; background: var(--card); }
#text { border-radius: 22px; padding: 0 16px; margin-right: 4px; }
label.round { position: relative; color: var(--text); }
label.round:focus-within { outline: 2px solid var(--link); }
#file { position: absolute; inset: 0; opacity: 0; cursor: pointer; }
@media (max-width: 900px) {
  body { grid-template-columns: minmax(0, 420px); height: auto; padding: 12px; gap: 20px; }
  main { height: calc(100dvh - 24px); scroll-margin: 12px; }
  ul.card { max-height: 300px; }
}
`;
