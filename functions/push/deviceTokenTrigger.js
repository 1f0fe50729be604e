import orderBy from 'lodash/orderBy.js';
import { LIMITS } from '../../league/limits.js';
import { selectPlayerDevices, selectTokenRegistrations } from '../store/queries.js';

async function pruneDeviceTokens(store, querySpec, keptCount) {
  const devices = orderBy(await store.findDocuments(querySpec), 'updatedAt', 'desc');
  await Promise.all(
    devices.slice(keptCount).map((device) => store.deleteDocument('deviceTokens', device.id)),
  );
}

/** A token belongs to the account that registered it last, and an account keeps its newest devices. */
export async function handleDeviceTokenWrite({ store }, { after: device }) {
  if (!device) return;
  await pruneDeviceTokens(store, selectTokenRegistrations(device.token), 1);
  await pruneDeviceTokens(store, selectPlayerDevices(device.userId), LIMITS.devicesPerPlayer);
}
