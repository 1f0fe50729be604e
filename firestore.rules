rules_version = '2';

// Everything not allowed here is denied. Numeric limits repeat league/limits.js.
service cloud.firestore {
  match /databases/{database}/documents {
    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // A deleted account's ID token stays valid for up to an hour, so writes require a profile.
    function isActiveUser(userId) {
      return isUser(userId) && !get(getPath('users', userId)).data.get('isSuspended', false);
    }

    function isListedIn(collection, id, field) {
      return isSignedIn() && request.auth.uid in get(getPath(collection, id)).data[field];
    }

    function getIncoming() {
      return request.resource.data;
    }

    function hasFields(requiredFields, optionalFields) {
      return getIncoming().keys().hasAll(requiredFields)
        && getIncoming().keys().hasOnly(requiredFields.concat(optionalFields));
    }

    function changesOnly(fields) {
      return getIncoming().diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isOptionalInteger(field, min, max) {
      let value = getIncoming().get(field, null);
      return value == null || (value is int && value >= min && value <= max);
    }

    // The counter is incremented by the collection's trigger.
    function isWithinRateLimit(bucket, maxCount, windowMs) {
      let windowIndex = string(int(request.time.toMillis() / windowMs));
      let counter = getPath('rateLimits', request.auth.uid + '_' + bucket + '_' + windowIndex);
      return !exists(counter) || get(counter).data.count < maxCount;
    }

    function isValidRelation(id, sourceField, targetField) {
      let targetId = getIncoming()[targetField];
      return hasFields([sourceField, targetField, 'createdAt'], [])
        && isActiveUser(getIncoming()[sourceField])
        && id == request.auth.uid + '_' + targetId
        && targetId != request.auth.uid
        && exists(getPath('users', targetId))
        && getIncoming().createdAt is timestamp;
    }

    match /users/{userId} {
      function isValidStreamUrl(url) {
        return url == null || (isText(url, 1, 300) && url.matches('https://[\\w-]+(\\.[\\w-]+)+([/?#]\\S*)?'));
      }

      allow read: if isSignedIn();
      allow update: if isActiveUser(userId)
        && changesOnly(['bio', 'streamUrl', 'platform', 'inGameId'])
        && isText(getIncoming().bio, 0, 160)
        && isValidStreamUrl(getIncoming().streamUrl)
        && getIncoming().platform in [null, 'PlayStation', 'Xbox', 'PC', 'Switch', 'Mobile']
        && (getIncoming().inGameId == null || isText(getIncoming().inGameId, 1, 40));
    }

    match /gamerTags/{gamerTagKey} {
      allow get: if true;
    }

    match /{collection}/{id} {
      allow read: if isSignedIn() && collection in [
        'tournaments', 'divisions', 'memberships', 'fixtures', 'resultEvidence',
        'standings', 'playerStats', 'headToHead', 'follows'
      ];
      allow get: if isUser(id) && collection in [
        'availabilitySlots', 'notificationPrefs', 'followLists', 'unreadCounts', 'moderators'
      ];
    }

    match /joinCodes/{code} {
      allow read: if isListedIn('tournaments', resource.data.tournamentId, 'memberIds');
    }

    // List items are validated by the server on read: rules have no loops.
    match /availabilitySlots/{userId} {
      allow create, update: if isActiveUser(userId)
        && hasFields(['userId', 'slots'], ['away', 'maxPerWeek', 'breakMinutes'])
        && getIncoming().userId == userId
        && getIncoming().slots is list && getIncoming().slots.size() <= 336
        && getIncoming().get('away', []) is list && getIncoming().get('away', []).size() <= 10
        && isOptionalInteger('maxPerWeek', 1, 14)
        && isOptionalInteger('breakMinutes', 0, 240)
        && isWithinRateLimit('availability', 300, 3600000);
      allow delete: if isUser(userId);
    }

    match /notificationPrefs/{userId} {
      allow create, update: if isActiveUser(userId)
        && hasFields([], ['userId', 'fixtures', 'results', 'reminders', 'messages', 'reminderMinutes'])
        && getIncoming().get('userId', userId) == userId
        && getIncoming().get('fixtures', true) is bool
        && getIncoming().get('results', true) is bool
        && getIncoming().get('reminders', true) is bool
        && getIncoming().get('messages', true) is bool
        && getIncoming().get('reminderMinutes', 30) in [15, 30, 60];
    }

    match /deviceTokens/{id} {
      function isValidDevice() {
        return hasFields(['userId', 'token', 'platform', 'updatedAt'], [])
          && isActiveUser(getIncoming().userId)
          && isText(getIncoming().token, 1, 1024) && getIncoming().token.matches('[\\w:-]+')
          && getIncoming().platform in ['ios', 'android']
          && getIncoming().updatedAt == request.time;
      }

      allow read: if isUser(resource.data.userId);
      allow create: if isValidDevice();
      allow update: if isUser(resource.data.userId) && isValidDevice();
      allow delete: if isSignedIn() && (resource == null || isUser(resource.data.userId));
    }

    match /follows/{id} {
      function isWithinFollowLimit() {
        let followList = getPath('followLists', request.auth.uid);
        return !exists(followList) || get(followList).data.followeeIds.size() < 150;
      }

      allow create: if isValidRelation(id, 'followerId', 'followeeId') && isWithinFollowLimit();
      allow delete: if isSignedIn() && (resource == null || isUser(resource.data.followerId));
    }

    match /blocks/{id} {
      function isBlocker() {
        return isSignedIn() && id.matches(request.auth.uid + '_.+');
      }

      allow get, delete: if isBlocker();
      allow list: if isUser(resource.data.blockerId);
      allow create: if isValidRelation(id, 'blockerId', 'blockedId');
    }

    match /conversations/{conversationId} {
      // A direct conversation's id names its two members, so they can listen before it exists.
      function isNamedInId() {
        return isSignedIn() && request.auth.uid in conversationId.split('_');
      }

      allow get: if isNamedInId();
      allow read: if isSignedIn() && request.auth.uid in resource.data.memberIds;

      match /messages/{clientId} {
        function isRecipientReachable(memberIds) {
          let recipientId = memberIds[0] == request.auth.uid ? memberIds[1] : memberIds[0];
          return exists(getPath('users', recipientId))
            && !exists(getPath('blocks', recipientId + '_' + request.auth.uid))
            && !exists(getPath('blocks', request.auth.uid + '_' + recipientId));
        }

        function canPost() {
          let conversation = get(getPath('conversations', conversationId)).data;
          return request.auth.uid in conversation.memberIds
            && (conversation.kind == 'tournament' || isRecipientReachable(conversation.memberIds));
        }

        allow read: if isNamedInId() || isListedIn('conversations', conversationId, 'memberIds');
        allow create: if hasFields(['conversationId', 'senderId', 'body', 'createdAt', 'clientId'], [])
          && isActiveUser(getIncoming().senderId)
          && getIncoming().conversationId == conversationId
          && getIncoming().clientId == clientId && clientId.matches('[\\w-]{1,64}')
          && isText(getIncoming().body, 1, 1000)
          && getIncoming().createdAt == request.time
          && canPost()
          && isWithinRateLimit('message', 300, 300000);
      }
    }

    match /alerts/{id} {
      allow read: if isUser(resource.data.userId);
      allow update: if isActiveUser(resource.data.userId) && changesOnly(['isRead']) && getIncoming().isRead == true;
    }

    match /notifications/{id} {
      allow read: if isUser(resource.data.userId);
    }

    match /abuseReports/{id} {
      allow read: if isSignedIn() && exists(getPath('moderators', request.auth.uid));
      allow read: if isListedIn('tournaments', resource.data.tournamentId, 'adminIds');
    }
  }
}
