// A thread's rows in a browser: a sliding stretch of them, in the page's own flow. FlashList is not used here
// because it jerks when older rows arrive mid-scroll, and recycling scrambles the order that is read and selected.
import {
  type CSSProperties,
  Fragment,
  type ReactNode,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { Row } from '../../stores/threadRows';
import { AT_END, END_GAP, type ScrollerProps } from './scrollerProps';

/** A row's least height, what each further line adds, and the narrowest that a character is on average. */
const GUESS = { row: 42, line: 22, character: 7, widestLine: 536, header: 180 };
/** Rows are added, a few per frame, while less than this much is drawn beyond either edge. */
const MARGIN = 1200;
const STEP = 8;
const MAX_ROWS = 140;
/** A row is in view once this much of it is, which shows its first line. */
const IN_VIEW = 36;

const FRAME: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  overflow: 'hidden auto',
  // Safari has no scroll anchoring, so `settle` does it for every browser.
  overflowAnchor: 'none',
};

/** One end of the stretch. It is found by key, as rows arrive above it, and by index if that row has gone. */
interface Edge {
  key: string | undefined;
  index: number;
}

function edgeAt(rows: Row[], wanted: number): Edge {
  const index = Math.max(0, Math.min(wanted, rows.length - 1));
  return { key: rows[index]?.key, index };
}

function indexOf(rows: Row[], { key, index }: Edge): number {
  const found = rows[index]?.key === key ? index : rows.findIndex((row) => row.key === key);
  return found < 0 ? edgeAt(rows, index).index : found;
}

/** The first row of the thread's last screenful. It errs towards too many, so that the first frame is full. */
function lastScreenful(rows: Row[]): number {
  const perLine = Math.min(innerWidth * 0.75, GUESS.widestLine) / GUESS.character;
  let room = innerHeight - GUESS.header;
  return rows.findLastIndex((row) => {
    const text = row.type === 'entry' && row.entry.type !== 'assignment' ? row.entry.data.body : '';
    room -= GUESS.row + GUESS.line * Math.floor(text.length / perLine);
    return room <= 0;
  });
}

export function Scroller({
  ref,
  rows,
  renderRow,
  header,
  startIndex,
  isLive,
  ...on
}: ScrollerProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const content = useRef<HTMLDivElement>(null);
  const [stretch, setStretch] = useState(() => {
    const from = Math.min(startIndex ?? Infinity, lastScreenful(rows));
    return { first: edgeAt(rows, from), last: edgeAt(rows, from + Math.ceil(innerHeight / GUESS.row)) };
  });
  const held = useRef({
    following: startIndex === undefined,
    startKey: rows[startIndex ?? -1]?.key,
    offset: 0,
    anchor: undefined as { row: HTMLElement; top: number } | undefined,
    asked: { older: '', newer: '' },
    settle() {},
  }).current;
  const last = held.following ? rows.length - 1 : indexOf(rows, stretch.last);
  const first = Math.max(indexOf(rows, stretch.first), last - MAX_ROWS);

  function show(from: number, to: number): void {
    setStretch({ first: edgeAt(rows, from), last: edgeAt(rows, to) });
  }

  /** Once per approach to an end, so that a failed page is not asked for in a loop. */
  function ask(side: 'older' | 'newer', atRow: Row | undefined, load: () => void): void {
    if (atRow && held.asked[side] !== atRow.key) load();
    held.asked[side] = atRow?.key ?? '';
  }

  function extend({ scrollTop, scrollHeight, clientHeight }: HTMLElement): void {
    const below = scrollHeight - clientHeight - scrollTop;
    const atLast = last === rows.length - 1;
    if (below < MARGIN && !atLast) show(Math.max(first, last + STEP - MAX_ROWS), last + STEP);
    else if (scrollTop < MARGIN && first > 0) show(first - STEP, Math.min(last, first - STEP + MAX_ROWS));
    ask('older', scrollTop < MARGIN && first === 0 ? rows[0] : undefined, on.onStartReached);
    ask('newer', below < MARGIN && atLast ? rows[last] : undefined, on.onEndReached);
    on.onAway(!held.following && (below > AT_END || !atLast));
  }

  function isAtEnd(box: HTMLElement): boolean {
    return box.scrollHeight - box.clientHeight - box.scrollTop <= AT_END && last === rows.length - 1;
  }

  function reportInView({ scrollTop, clientHeight }: HTMLElement): void {
    const drawn = [...(content.current?.children ?? [])] as HTMLElement[];
    on.onInView(
      drawn.flatMap(({ offsetTop, offsetHeight }, index) => {
        const shown =
          Math.min(offsetTop + offsetHeight, scrollTop + clientHeight) - Math.max(offsetTop, scrollTop);
        return (shown > 0 && shown >= Math.min(IN_VIEW, offsetHeight) && rows[first + index]) || [];
      }),
    );
  }

  /** After anything changed height: keeps the end in view, or the top visible row where it was. */
  function settle(): void {
    const { current: box } = frame;
    if (!box || !content.current) return;
    const drawn = [...content.current.children] as HTMLElement[];
    if (held.startKey && box.clientHeight > 0) {
      box.scrollTop = drawn[rows.findIndex(({ key }) => key === held.startKey) - first]?.offsetTop ?? 0;
      held.following = isLive && isAtEnd(box);
      held.startKey = held.anchor = undefined;
    }
    const { anchor } = held;
    const shift = anchor?.row.isConnected ? anchor.row.offsetTop - anchor.top : 0;
    if (held.following) box.scrollTop = box.scrollHeight;
    else if (shift !== 0) box.scrollTop += shift;
    held.offset = box.scrollTop;
    // Never the very first, which may gain its sender's name when the row before it arrives.
    const row = drawn.find((one, index) => index > 0 && one.offsetTop >= held.offset) ?? drawn.at(-1);
    held.anchor = row && { row, top: row.offsetTop };
    reportInView(box);
  }

  function onScroll(box: HTMLElement): void {
    const atEnd = isAtEnd(box);
    const movedUp = box.scrollTop < held.offset;
    if (held.following && movedUp && !atEnd) {
      held.following = false;
      show(first, last);
    } else if (atEnd && isLive && !movedUp) held.following = true;
    if (held.following) reportInView(box);
    else settle();
    extend(box);
  }

  useImperativeHandle(ref, () => ({
    goToEnd() {
      if (held.following) return;
      held.following = true;
      show(lastScreenful(rows), rows.length);
    },
  }));

  useLayoutEffect(() => {
    held.settle = settle;
    settle();
    const next = requestAnimationFrame(() => frame.current && extend(frame.current));
    return () => cancelAnimationFrame(next);
  });

  useLayoutEffect(() => {
    const sizes = new ResizeObserver(() => held.settle());
    for (const element of [frame.current, content.current]) if (element) sizes.observe(element);
    return () => sizes.disconnect();
  }, [held]);

  return (
    <div ref={frame} data-testid="thread" style={FRAME} onScroll={(event) => onScroll(event.currentTarget)}>
      <div style={{ marginTop: 'auto' }}>{header}</div>
      <div ref={content} style={{ paddingBottom: END_GAP }}>
        {rows.slice(first, last + 1).map((row) => (
          <Fragment key={row.key}>{renderRow(row)}</Fragment>
        ))}
      </div>
    </div>
  );
}
