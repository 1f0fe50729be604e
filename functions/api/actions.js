import { assertRule } from '../../league/ruleViolation.js';
import { deletionActions } from '../accounts/deletion.js';
import { profileActions } from '../accounts/profiles.js';
import { conversationActions } from '../chat/conversations.js';
import { moderationActions } from '../chat/moderation.js';
import { exportActions } from '../exports/actions.js';
import { fixtureActions } from '../fixtures/actions.js';
import { memberActions } from '../roster/actions.js';
import { joinActions } from '../roster/joining.js';
import { suggestionActions } from '../scheduler/suggestions.js';
import { seasonActions } from '../seasons/actions.js';
import { adjustmentActions } from '../standings/adjustments.js';
import { lifecycleActions } from '../tournaments/lifecycle.js';
import { settingsActions } from '../tournaments/settings.js';
import { executeAction } from './executeAction.js';

export const ACTIONS = {
  ...profileActions,
  ...deletionActions,
  ...lifecycleActions,
  ...settingsActions,
  ...joinActions,
  ...memberActions,
  ...seasonActions,
  ...fixtureActions,
  ...adjustmentActions,
  ...suggestionActions,
  ...conversationActions,
  ...moderationActions,
  ...exportActions,
};

export async function dispatchAction(backend, request) {
  const name = request.data?.action;
  assertRule(
    typeof name === 'string' && Object.hasOwn(ACTIONS, name),
    'Unknown action. Update the app and try again.',
    {
      code: 'invalid-argument',
    },
  );
  return executeAction(backend, ACTIONS[name], request);
}
