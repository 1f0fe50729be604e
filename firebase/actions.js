import { httpsCallable } from 'firebase/functions';
import { RuleViolation } from '../league/ruleViolation';

async function callFunction({ functions }, name, data) {
  try {
    // The JSON round trip drops undefined fields, which the SDK would send as null.
    return (await httpsCallable(functions, name)(JSON.parse(JSON.stringify(data)))).data;
  } catch (error) {
    if (!error.details?.refusal) throw error;
    throw new RuleViolation(error.details.refusal, {
      ...error.details,
      code: error.code.replace('functions/', ''),
    });
  }
}

export const callAction = (client, action, input) =>
  callFunction(client, 'api', { ...input, action });

export const saveImage = (client, base64) => callFunction(client, 'saveImage', { base64 });
