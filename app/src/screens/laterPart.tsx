// Stands in for the parts in later.ts until they have loaded. Suspense would hold each back for 300 ms.
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { create } from 'zustand';
import { useSelector } from '../hooks/selectors';
import { afterPaint } from '../utils/afterPaint';

type Later = typeof import('./later');

const useLoaded = create<Later | null>(() => null);

async function load(): Promise<void> {
  useLoaded.setState(await import('./later'), true);
}

/**
 * Loads them once the Inbox has drawn its list, and then has chats made ready. After a failure, reconnecting
 * tries again, as does the first part that is needed.
 */
export function LaterParts(): ReactNode {
  const later = useLoaded();
  const occasion = useSelector(({ lists, connection }) => lists.size > 0 && connection);
  useEffect(() => (occasion ? afterPaint(() => load().catch(() => {})) : undefined), [occasion]);
  return later && <later.DrawnChats />;
}

/** A failed download is thrown to the nearest error boundary, unless the part shows nothing meanwhile. */
export function laterPart<Name extends keyof Later>(name: Name, meanwhile?: ReactNode): Later[Name] {
  function LaterPart(props: object): ReactNode {
    const Part = useLoaded((later) => later?.[name]) as ComponentType | undefined;
    const [failure, setFailure] = useState<Error>();
    useEffect(() => {
      if (!Part) load().catch(setFailure);
    }, [Part]);
    if (failure && meanwhile) throw failure;
    return Part ? <Part {...props} /> : meanwhile;
  }
  return LaterPart as Later[Name];
}
