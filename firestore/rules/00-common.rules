    // Shared checks. Anything without a rule is denied.

    // An ID token stays valid for up to an hour after its session is revoked. Once the owner of an
    // address has verified it, the tokens that were issued before, with email_verified false, fail.
    function isSignedIn() {
      return request.auth != null
        && (request.auth.token.get('email_verified', false)
          || !exists(/databases/$(database)/documents/emailVerifications/$(request.auth.uid)));
    }

    function isSelf(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function getSummary(playerId) {
      return get(/databases/$(database)/documents/playerSummaries/$(playerId)).data;
    }

    // True for an onboarded account that is not being deleted.
    function isActiveUser(userId) {
      return isSelf(userId) && !getCaller().isDeleting;
    }

    function isActivePlayer(playerId) {
      return isActiveUser(playerId) && getCaller().role == 'player';
    }

    function isViewer(playerId) {
      return isSignedIn()
        && (request.auth.uid == playerId || request.auth.uid in getSummary(playerId).viewerIds);
    }

    function isStaff(playerId) {
      return isSignedIn() && request.auth.uid in getSummary(playerId).staffIds;
    }

    function isGroupStaff(groupId) {
      return isSignedIn()
        && request.auth.uid in get(/databases/$(database)/documents/groups/$(groupId)).data.staffIds;
    }

    // Ids have the form {scopeId}_{suffix}, so `get` is authorized for missing documents too.
    function getScopeId(id) {
      return id.split('_')[0];
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function hasChangedOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isIntegerInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isNumberInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isDate(value) {
      return value is string && value.matches('20[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isTimeOfDay(value) {
      return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function isInstant(value) {
      return isIntegerInRange(value, 0, 4102444800000);
    }

    // An older edit never overwrites a newer one.
    function isLatestEdit() {
      return isInstant(request.resource.data.updatedAt)
        && (resource == null || request.resource.data.updatedAt >= resource.data.updatedAt);
    }

    // A create or update, by the player, of a record that is scoped to that player.
    function isOwnPlayerWrite(id) {
      return isId(id)
        && isActivePlayer(getScopeId(id))
        && request.resource.data.playerId == request.auth.uid
        && isLatestEdit();
    }

    // Users and player summaries

    match /users/{userId} {
      function isValidUser(data) {
        return isText(data.displayName, 1, 60)
          && data.handedness in [null, 'right', 'left']
          && (data.weightKg == null || isNumberInRange(data.weightKg, 15, 150))
          && (data.rating == null || isNumberInRange(data.rating, 1, 16.5))
          && isText(data.timeZone, 1, 64)
          && data.onboardingStep in ['academy', 'health', 'done'];
      }

      allow get: if isViewer(userId);
      allow update: if isSelf(userId)
        && !resource.data.isDeleting
        && hasChangedOnly(['displayName', 'handedness', 'weightKg', 'rating', 'timeZone',
          'onboardingStep', 'updatedAt'])
        && isLatestEdit()
        && isValidUser(request.resource.data);
    }

    match /playerSummaries/{playerId} {
      allow read: if isSignedIn() && request.auth.uid in resource.data.viewerIds;
    }
