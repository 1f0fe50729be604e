import {
  collection,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import { decodeInstants, encodeFilter } from '../league/instants';

// A spec from queries/ is { collection, id } or { collection, where, orderBy, limit }.

function buildReference(db, spec) {
  if (spec.id) return doc(db, spec.collection, spec.id);
  return query(
    collection(db, spec.collection),
    ...(spec.where ?? []).map((filter) => where(...encodeFilter(filter))),
    ...(spec.orderBy ?? []).map((order) => orderBy(...order)),
    ...(spec.limit ? [limit(spec.limit)] : []),
  );
}

function decodeSnapshot(snapshot) {
  if (snapshot.docs) return snapshot.docs.map(decodeSnapshot);
  return snapshot.exists() ? { ...decodeInstants(snapshot.data()), id: snapshot.id } : null;
}

export function subscribeToData({ db }, spec, onData, onError) {
  return onSnapshot(
    buildReference(db, spec),
    { includeMetadataChanges: true },
    (snapshot) =>
      onData({ data: decodeSnapshot(snapshot), isFromCache: snapshot.metadata.fromCache }),
    onError,
  );
}

export async function fetchData({ db }, spec) {
  const fetchSnapshot = spec.id ? getDocFromServer : getDocsFromServer;
  return decodeSnapshot(await fetchSnapshot(buildReference(db, spec)));
}

export async function fetchCount({ db }, spec) {
  return (await getCountFromServer(buildReference(db, spec))).data().count;
}
