import { readdirSync } from 'node:fs';
import * as serverQueries from '../../../functions/store/queries';
import { selectSeasonFixtures } from '../../../firebase/queries/fixtures';

const appQueryModules = readdirSync('firebase/queries').map((file) =>
  require(`../../../firebase/queries/${file}`),
);

function listFilterCombinations() {
  return [{}, { userId: 'x' }, { divisionId: 'x' }].flatMap((scope) =>
    [null, ['x']].flatMap((statuses) => [null, 1].map((round) => ({ ...scope, statuses, round }))),
  );
}

/** `[name, spec]` for every query of the app and the server. */
export const QUERY_CATALOG = [
  ...[serverQueries, ...appQueryModules]
    .flatMap(Object.entries)
    .map(([name, createSpec]) => [name, createSpec('x', 'y', 'z')]),
  ...listFilterCombinations().map((filters) => [
    `selectSeasonFixtures ${JSON.stringify(filters)}`,
    selectSeasonFixtures(filters),
  ]),
].filter(([, spec]) => !spec.id);

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains', 'array-contains-any'];

/** The index fields that a spec scans: its equality filters, then its order. */
export function describeScan({ collection, where = [], orderBy = [] }) {
  const equalityFields = where
    .filter(([, operator]) => EQUALITY_OPERATORS.includes(operator))
    .map(([fieldPath, operator]) =>
      operator.startsWith('array')
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: 'ASCENDING' },
    );
  const orderFields = orderBy.map(([fieldPath, direction]) => ({
    fieldPath,
    order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
  }));
  const fields = [...equalityFields, ...orderFields];
  return {
    index: { collectionGroup: collection.split('/').at(-1), queryScope: 'COLLECTION', fields },
    // Firestore merges single-field indexes for equality filters, but not with an order.
    needsComposite: orderFields.length > 0 && fields.length > 1,
    rangeFields: where
      .filter(([, operator]) => !EQUALITY_OPERATORS.includes(operator))
      .map(([field]) => field),
  };
}
