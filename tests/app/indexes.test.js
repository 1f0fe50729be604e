import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { describeScan, QUERY_CATALOG } from './support/queryCatalog';

const scans = QUERY_CATALOG.map(([name, spec]) => ({ name, spec, ...describeScan(spec) }));
const compositeScans = scans.filter((scan) => scan.needsComposite);

function isFieldIndexed(collectionGroup, path) {
  const overrides = fieldOverrides.filter(
    (override) => override.collectionGroup === collectionGroup,
  );
  const [nearestOverride] = [path, path.split('.')[0], '*'].flatMap((candidate) =>
    overrides.filter(({ fieldPath }) => fieldPath === candidate),
  );
  return !nearestOverride || nearestOverride.indexes.length > 0;
}

test.each(compositeScans)('$name has its composite index', ({ index }) => {
  expect(indexes).toContainEqual(index);
});

test.each(scans.filter((scan) => !scan.needsComposite))(
  '$name uses no exempted field',
  ({ index }) => {
    expect(
      index.fields.filter(({ fieldPath }) => !isFieldIndexed(index.collectionGroup, fieldPath)),
    ).toEqual([]);
  },
);

test.each(scans.filter((scan) => scan.rangeFields.length > 0))(
  '$name orders by its range field',
  ({ spec, rangeFields }) => {
    expect(new Set(rangeFields)).toEqual(new Set([spec.orderBy[0][0]]));
  },
);

test('every composite index serves a query', () => {
  expect(compositeScans.map((scan) => scan.index)).toEqual(expect.arrayContaining(indexes));
});
