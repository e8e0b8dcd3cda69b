// Puts the data layer together over a platform's storage, HTTP and sockets.
import { type Account, createAccount } from './account';
import { type Attention, createAttention } from './attention';
import { type ChatActions, createChatActions } from './chatActions';
import { type Context, createContext, type Platform } from './context';
import { createDrafts, type Drafts } from './drafts';
import { createLoaders, type Loaders } from './loaders';
import { createOutbox, type Outbox } from './outbox';
import { createPictures, type Pictures } from './pictures';
import { createSession, type Session } from './session';
import { createSync, type Sync } from './sync';
import { createTokenEnding } from './tokenEnding';

export interface Client extends Context {
  account: Account;
  session: Session;
  sync: Sync;
  loaders: Loaders;
  outbox: Outbox;
  drafts: Drafts;
  pictures: Pictures;
  attention: Attention;
  chats: ChatActions;
  setInFront(inFront: boolean): void;
  setHasNetwork(hasNetwork: boolean): void;
}

export function createClient(platform: Platform): Client {
  const context = createContext(platform);
  const { store, faults } = context;
  const sync = createSync(context);
  const outbox = createOutbox(context);
  const drafts = createDrafts(context);
  const attention = createAttention(context, sync);
  const session = createSession(context, { sync, outbox, drafts });
  const tokenEnding = createTokenEnding(context);

  store.subscribe((state, previous) => {
    if (state.syncCount > previous.syncCount) outbox.resume().catch(faults.emit);
  });

  return {
    ...context,
    account: createAccount(context, session, tokenEnding),
    session,
    sync,
    loaders: createLoaders(context),
    outbox,
    drafts,
    pictures: createPictures(context),
    attention,
    chats: createChatActions(context, attention),
    setInFront(inFront) {
      if (inFront === store.getState().inFront) return;
      store.setState({ inFront });
      if (inFront) sync.check();
      else void session.flush();
    },
    setHasNetwork(hasNetwork) {
      if (!hasNetwork) return sync.drop();
      sync.check();
      void tokenEnding.resume();
    },
  };
}
