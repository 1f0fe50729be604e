/**
 * Counts the document operations that Firestore would bill while `operation` runs, by wrapping
 * the admin client's two transport methods. A query costs at least one read.
 */
export async function countOperations({ store: { db } }, operation) {
  const counts = { reads: 0, writes: 0, deletes: 0 };
  const { request, requestStream } = db;

  db.request = (method, body, ...rest) => {
    for (const write of body.writes ?? []) counts[write.delete ? 'deletes' : 'writes'] += 1;
    return request.call(db, method, body, ...rest);
  };
  db.requestStream = async (method, isBidirectional, body, ...rest) => {
    const stream = await requestStream.call(db, method, isBidirectional, body, ...rest);
    counts.reads += body.documents?.length ?? 1;
    let documentCount = 0;
    return stream.on('data', (response) => {
      if (!response.document) return;
      documentCount += 1;
      if (documentCount > 1) counts.reads += 1;
    });
  };

  try {
    await operation();
  } finally {
    Object.assign(db, { request, requestStream });
  }
  return counts;
}
