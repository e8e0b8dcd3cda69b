// A scrolling form that brings its first error into view.
import { createContext, type ReactNode, type RefObject, use, useEffect, useMemo, useRef } from 'react';
import { type HostInstance, ScrollView, type ScrollViewProps, type View } from 'react-native';
import { refusedSaves } from '../../hooks/ui/useSubmit';
import { KeyboardAwareScrollView } from './keyboard';

/** Every platform has this method, though the types leave it out. */
type Scroller = ScrollView & { getInnerViewRef(): HostInstance };

interface Faults {
  fields: Set<HostInstance>;
  show(): void;
}

const FaultsContext = createContext<Faults | null>(null);

function extentOf(view: HostInstance | null): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) =>
    view?.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

/** An error is written at the bottom of its field. */
async function scrollToFirst(scroller: Scroller, fields: HostInstance[]): Promise<void> {
  const frame = await extentOf(scroller.getNativeScrollRef());
  const content = await extentOf(scroller.getInnerViewRef());
  const [first] = (await Promise.all(fields.map(extentOf))).sort((a, b) => a.top - b.top);
  if (!first || (first.top >= frame.top && first.bottom <= frame.bottom)) return;
  scroller.scrollTo({ y: Math.max(0, first.bottom - content.top - (frame.bottom - frame.top) / 2) });
}

/** The ref goes on a field, which the form then shows whenever it has an error. */
export function useShownWhenFaulty(isFaulty: boolean): RefObject<View | null> {
  const ref = useRef<View>(null);
  const faults = use(FaultsContext);
  useEffect(() => {
    const field = ref.current;
    if (!isFaulty || !field || !faults) return;
    faults.fields.add(field);
    faults.show();
    return () => void faults.fields.delete(field);
  }, [isFaulty, faults]);
  return ref;
}

/** With `bottomOffset`, it also keeps the focused field that far above the keyboard. */
export function FormScrollView(props: ScrollViewProps & { bottomOffset?: number }): ReactNode {
  const scroller = useRef<Scroller>(null);
  const faults = useMemo<Faults>(() => {
    const fields = new Set<HostInstance>();
    const show = (): void =>
      void requestAnimationFrame(() => {
        if (scroller.current && fields.size > 0) void scrollToFirst(scroller.current, [...fields]);
      });
    return { fields, show };
  }, []);
  useEffect(() => refusedSaves.listen(faults.show), [faults]);
  const Scrolling = (
    props.bottomOffset === undefined ? ScrollView : KeyboardAwareScrollView
  ) as typeof ScrollView;
  return (
    <FaultsContext value={faults}>
      <Scrolling {...props} ref={scroller} />
    </FaultsContext>
  );
}
