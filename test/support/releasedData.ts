// What release 1.0.0 stored: see test/fixtures/1.0.0/README.md.
import customerPhone from '../fixtures/1.0.0/customerPhone.json';
import documents from '../fixtures/1.0.0/firestore.json';
import newcomerPhone from '../fixtures/1.0.0/newcomerPhone.json';

export { customerPhone, documents, newcomerPhone };

export const savedState = customerPhone['coppice.state'].state;

/** Every read in the customer's offline cache. */
export const cachedQueries = ['customer', 'public'].flatMap(
  part => customerPhone[`coppice.cache.${part}`].clientState.queries,
);

/** For `renderApp({ storage })`. */
export const releasedStorage = (phone = customerPhone) =>
  new Map(Object.entries(phone).map(([key, value]) => [key, JSON.stringify(value)]));

/** The documents of every collection with this name. */
export const storedIn = collection =>
  Object.entries(documents)
    .filter(([path]) => path.split('/').at(-2) === collection)
    .map(([, stored]) => stored);
