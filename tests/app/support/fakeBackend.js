import get from 'lodash/get';

export const backend = {
  documentsByCollection: {},
  user: null,
  calls: [],
  writes: [],
  authListener: null,
};

const PREDICATES_BY_OPERATOR = {
  '==': (value, operand) => value === operand,
  '<': (value, operand) => value < operand,
  '<=': (value, operand) => value <= operand,
  '>': (value, operand) => value > operand,
  '>=': (value, operand) => value >= operand,
  in: (value, operands) => operands.includes(value),
  'array-contains': (values, operand) => values.includes(operand),
};

function readData({ collection, id, where = [] }) {
  const documents = backend.documentsByCollection[collection] ?? [];
  if (id) return documents.find((document) => document.id === id) ?? null;
  return documents.filter((document) =>
    where.every(([field, operator, operand]) =>
      PREDICATES_BY_OPERATOR[operator](get(document, field), operand),
    ),
  );
}

export const reads = {
  fetchData: async (_, spec) => readData(spec),
  fetchCount: async (_, spec) => readData(spec).length,
  subscribeToData(_, spec, onData) {
    // Asynchronous, so that every screen renders its loading state first.
    const timer = setTimeout(() => onData({ data: readData(spec), isFromCache: false }), 50);
    return () => clearTimeout(timer);
  },
};

export const authSdk = {
  onAuthStateChanged(_, listener) {
    backend.authListener = listener;
    listener(backend.user);
    return () => {};
  },
  createUserWithEmailAndPassword: async (_, email) => backend.authListener({ uid: 'new', email }),
  signOut: async () => backend.authListener(null),
};

const recordWrite = (path, fields = null) => backend.writes.push({ path, fields });

export const firestoreSdk = {
  doc: (_, ...segments) => segments.join('/'),
  serverTimestamp: () => 'serverTimestamp',
  runTransaction: (_, operation) =>
    operation({ set: recordWrite, update: recordWrite, delete: recordWrite }),
};

export const functionsSdk = {
  httpsCallable: () => async (input) => {
    backend.calls.push(input);
    return { data: { imageId: 'image1', tournamentId: 'league', suggestions: [] } };
  },
};
