rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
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

    // Academies, groups and parent links. Only the server writes them, and no client reads linkCodes.

    // The server sets a coach's academyId on approval and clears it on removal.
    function hasAcademyRole(academyId, roles) {
      return isSignedIn() && getCaller().academyId == academyId && getCaller().role in roles;
    }

    match /academies/{academyId} {
      allow get: if hasAcademyRole(academyId, ['player', 'parent', 'coach', 'director']);
    }

    match /inviteCodes/{code} {
      allow list: if hasAcademyRole(resource.data.academyId, ['coach', 'director']);
    }

    match /members/{userId} {
      allow list: if hasAcademyRole(resource.data.academyId, ['director'])
        || (hasAcademyRole(resource.data.academyId, ['coach'])
          && resource.data.category in ['staff', 'ungroupedPlayer']);
    }

    match /coachRequests/{userId} {
      allow get: if isSelf(userId);
      allow list: if hasAcademyRole(resource.data.academyId, ['director']);
    }

    match /groups/{groupId} {
      allow read: if isSignedIn() && request.auth.uid in resource.data.staffIds;
    }

    match /parentLinks/{id} {
      allow list: if isSelf(resource.data.playerId) || isSelf(resource.data.parentId);
    }

    // Accounts. oneTimeCodes has no rule, so only the server can use it.

    match /emailVerifications/{userId} {
      allow get: if isSelf(userId);
      allow update: if isSelf(userId)
        && hasChangedOnly(['notice', 'updatedAt'])
        && request.resource.data.notice == null
        && isLatestEdit();
    }

    match /guardianApprovals/{userId} {
      allow get: if isSelf(userId);
    }

    // Readiness

    match /wellnessLogs/{id} {
      // The 3-day limit is judged at entry on the phone, because a log can stay queued for longer.
      function isValidLog(data) {
        return hasExactFields(data, ['playerId', 'date', 'fatigue', 'soreness', 'stress', 'hydration',
            'sleepQuality', 'isIll', 'note', 'updatedAt'])
          && isDate(data.date)
          && id == data.playerId + '_' + data.date
          && isIntegerInRange(data.fatigue, 1, 5)
          && isIntegerInRange(data.soreness, 1, 5)
          && isIntegerInRange(data.stress, 1, 5)
          && isIntegerInRange(data.hydration, 1, 5)
          && isIntegerInRange(data.sleepQuality, 1, 5)
          && data.isIll is bool
          && (data.note == null || isText(data.note, 0, 500));
      }

      allow get: if isViewer(getScopeId(id));
      allow list: if isViewer(resource.data.playerId);
      allow create, update: if isOwnPlayerWrite(id) && isValidLog(request.resource.data);
    }

    match /readiness/{id} {
      allow get: if isViewer(getScopeId(id));
      allow list: if isViewer(resource.data.playerId);
    }

    // Training

    match /sessions/{id} {
      function isValidSession(data) {
        return hasExactFields(data, ['playerId', 'date', 'type', 'startTime', 'durationMin', 'rpe',
            'load', 'planned', 'sourceId', 'isStaffPlanned', 'plannedBy', 'updatedAt'])
          && isDate(data.date)
          && data.type in ['court', 'gym', 'match', 'recovery']
          && (data.startTime == null || isTimeOfDay(data.startTime))
          && isIntegerInRange(data.durationMin, 1, 600)
          && isIntegerInRange(data.rpe, 1, 10)
          && data.load == data.durationMin * data.rpe
          && data.planned is bool
          && (data.sourceId == null || (id == data.sourceId + '_done' && !data.planned))
          && data.isStaffPlanned == false
          && data.plannedBy == null;
      }

      allow get: if isViewer(getScopeId(id));
      allow list: if isViewer(resource.data.playerId);
      allow create, update: if isOwnPlayerWrite(id)
        && (resource == null || !resource.data.isStaffPlanned)
        && isValidSession(request.resource.data);
      allow delete: if isActivePlayer(getScopeId(id)) && !resource.data.isStaffPlanned;
    }

    match /skippedSessions/{id} {
      allow get: if isViewer(getScopeId(id));
      allow list: if isViewer(resource.data.playerId);
      allow create, update: if isOwnPlayerWrite(id)
        && hasExactFields(request.resource.data, ['playerId', 'date', 'updatedAt'])
        && isDate(request.resource.data.date);
      allow delete: if isActivePlayer(getScopeId(id));
    }

    match /competitions/{id} {
      function isValidPeakPlan(plan) {
        return hasExactFields(plan, ['startDate', 'baseLoad'])
          && isDate(plan.startDate)
          && isIntegerInRange(plan.baseLoad, 1, 1000000);
      }

      function isValidCompetition(data) {
        return hasExactFields(data, ['playerId', 'name', 'startDate', 'endDate', 'key', 'peakPlan',
            'updatedAt'])
          && isText(data.name, 1, 80)
          && isDate(data.startDate)
          && (data.endDate == null || (isDate(data.endDate) && data.endDate >= data.startDate))
          && data.key is bool
          && (data.peakPlan == null || isValidPeakPlan(data.peakPlan));
      }

      allow get: if isViewer(getScopeId(id));
      allow list: if isViewer(resource.data.playerId);
      allow create, update: if isOwnPlayerWrite(id) && isValidCompetition(request.resource.data);
      allow delete: if isActivePlayer(getScopeId(id));
    }

    match /groupPlans/{id} {
      allow list: if isGroupStaff(resource.data.groupId);
    }

    // Health sync

    match /biometricDays/{id} {
      function isMetricInRange(value, min, max) {
        return value == null || isNumberInRange(value, min, max);
      }

      function isValidHrv(data) {
        return data.hrvMs == null
          ? data.hrvMethod == null && data.hrvPeriod == null
          : isNumberInRange(data.hrvMs, 5, 300)
            && data.hrvMethod in ['sdnn', 'rmssd']
            && data.hrvPeriod in ['overnight', 'daytime'];
      }

      function isValidBiometricDay(data) {
        return hasExactFields(data, ['playerId', 'date', 'hrvMs', 'hrvMethod', 'hrvPeriod',
            'restingHr', 'vo2Max', 'activeKcal', 'sleepMin', 'steps', 'timeZone', 'syncedAt',
            'updatedAt'])
          && isDate(data.date)
          && id == data.playerId + '_' + data.date
          && isValidHrv(data)
          && isMetricInRange(data.restingHr, 25, 150)
          && isMetricInRange(data.vo2Max, 10, 100)
          && isMetricInRange(data.activeKcal, 1, 10000)
          && isMetricInRange(data.sleepMin, 1, 1200)
          && (data.steps == null || isIntegerInRange(data.steps, 1, 150000))
          && isText(data.timeZone, 1, 64)
          && isInstant(data.syncedAt);
      }

      allow get: if isViewer(getScopeId(id));
      allow list: if isViewer(resource.data.playerId);
      allow create, update: if isOwnPlayerWrite(id) && isValidBiometricDay(request.resource.data);
    }

    match /healthSyncs/{playerId} {
      allow get: if isSelf(playerId);
      allow create, update: if isSelf(playerId)
        && isOwnPlayerWrite(playerId)
        && hasExactFields(request.resource.data, ['playerId', 'earliestChangedDate', 'updatedAt'])
        && isDate(request.resource.data.earliestChangedDate);
    }

    // Attendance, group assessments and injury alerts

    match /attendance/{id} {
      allow list: if isGroupStaff(resource.data.groupId) && resource.data.isInGroup == true;
      allow list: if isViewer(resource.data.playerId);
    }

    match /groupAssessments/{id} {
      allow list: if isGroupStaff(resource.data.groupId);
    }

    match /playerAssessments/{id} {
      allow list: if isStaff(resource.data.playerId);
    }

    match /injuryAlerts/{id} {
      function isValidNewAlert(data) {
        return hasExactFields(data, ['playerId', 'raisedBy', 'date', 'bodyArea', 'severity', 'note',
            'status', 'createdAt', 'updatedAt'])
          && data.playerId == getScopeId(id)
          && isDate(data.date)
          && isText(data.bodyArea, 1, 40)
          && data.severity in ['low', 'medium', 'high']
          && isText(data.note, 0, 500)
          && data.status == 'open'
          && isInstant(data.createdAt)
          && isInstant(data.updatedAt);
      }

      allow get: if isViewer(getScopeId(id));
      allow list: if isViewer(resource.data.playerId);
      allow create: if isId(id)
        && isActiveUser(request.resource.data.raisedBy)
        && (isActivePlayer(getScopeId(id)) || isStaff(getScopeId(id)))
        && isValidNewAlert(request.resource.data);
    }

    // Nutrition

    match /nutritionSettings/{id} {
      function isValidExclusions(setting) {
        return hasExactFields(setting, ['kind', 'diet', 'allergens'])
          && setting.diet in ['any', 'noPork', 'vegetarian', 'vegan']
          && setting.allergens is list
          && setting.allergens.size() <= 10
          && setting.allergens.hasOnly(['milk', 'egg', 'fish', 'shellfish', 'treeNut', 'peanut',
            'wheat', 'soy', 'sesame', 'gluten']);
      }

      function isValidBottle(setting) {
        return hasExactFields(setting, ['kind', 'volumeMl'])
          && isIntegerInRange(setting.volumeMl, 200, 2000);
      }

      // The field list keeps the two weights of a sweat test out of the database.
      function isValidSweatTest(setting) {
        return hasExactFields(setting, ['kind', 'date', 'isHotDay', 'rateMlPerHour'])
          && isDate(setting.date)
          && setting.isHotDay is bool
          && isIntegerInRange(setting.rateMlPerHour, 150, 3000);
      }

      function getSettingKey(setting) {
        return setting.kind == 'sweatTest' && setting.isHotDay ? 'hotSweatTest' : setting.kind;
      }

      function isValidSetting(setting) {
        return id == request.auth.uid + '_' + getSettingKey(setting)
          && ((setting.kind == 'exclusions' && isValidExclusions(setting))
            || (setting.kind == 'bottle' && isValidBottle(setting))
            || (setting.kind == 'sweatTest' && isValidSweatTest(setting)));
      }

      allow get: if isViewer(getScopeId(id));
      allow list: if isViewer(resource.data.playerId);
      allow create, update: if isOwnPlayerWrite(id)
        && hasExactFields(request.resource.data, ['playerId', 'setting', 'updatedAt'])
        && isValidSetting(request.resource.data.setting);
      allow delete: if isActivePlayer(getScopeId(id));
    }

    match /nutritionAdjustments/{id} {
      function isValidTimingChange(change) {
        return hasExactFields(change, ['kind', 'sessionId', 'scheduledTime', 'minute', 'shiftMin'])
          && isId(change.sessionId)
          && (change.scheduledTime == null || isTimeOfDay(change.scheduledTime))
          && isIntegerInRange(change.minute, 0, 2880)
          && isIntegerInRange(change.shiftMin, 0, 2880);
      }

      function isValidHeat(heat) {
        return hasExactFields(heat, ['kind', 'isHotDay']) && heat.isHotDay is bool;
      }

      function isValidMatchesAnswer(answer) {
        return hasExactFields(answer, ['kind', 'matchCount', 'durationMin'])
          && isIntegerInRange(answer.matchCount, 0, 5)
          && isIntegerInRange(answer.durationMin, 1, 600);
      }

      function isValidSwap(swap) {
        return hasExactFields(swap, ['kind', 'stepKey', 'dishName'])
          && isId(swap.stepKey)
          && isText(swap.dishName, 1, 80);
      }

      function isValidAdjustment(adjustment) {
        return (adjustment.kind in ['start', 'finish'] && isValidTimingChange(adjustment))
          || (adjustment.kind == 'heat' && isValidHeat(adjustment))
          || (adjustment.kind == 'matches' && isValidMatchesAnswer(adjustment))
          || (adjustment.kind == 'swap' && isValidSwap(adjustment));
      }

      allow get: if isViewer(getScopeId(id));
      allow list: if isViewer(resource.data.playerId);
      allow create, update: if isOwnPlayerWrite(id)
        && hasExactFields(request.resource.data, ['playerId', 'date', 'adjustment', 'updatedAt'])
        && isDate(request.resource.data.date)
        && isValidAdjustment(request.resource.data.adjustment);
      allow delete: if isActivePlayer(getScopeId(id));
    }

    match /drinkLogs/{id} {
      allow get: if isViewer(getScopeId(id));
      allow list: if isViewer(resource.data.playerId);
      allow create, update: if isOwnPlayerWrite(id)
        && hasExactFields(request.resource.data, ['playerId', 'date', 'volumeMl', 'updatedAt'])
        && isDate(request.resource.data.date)
        && isIntegerInRange(request.resource.data.volumeMl, 20, 2000);
      allow delete: if isActivePlayer(getScopeId(id));
    }

    // Videos

    match /videos/{id} {
      function canUpload(data) {
        return isActiveUser(data.ownerId)
          && (isActivePlayer(data.playerId) || isStaff(data.playerId))
          && !get(/databases/$(database)/documents/users/$(data.playerId)).data.isDeleting;
      }

      function hasValidLabels(data) {
        return data.strokeType in ['forehand', 'backhand', 'serve', 'footwork']
          && data.status in ['uploading', 'ready', 'failed'];
      }

      function isValidNewVideo(data) {
        return hasExactFields(data, ['playerId', 'ownerId', 'strokeType', 'objectKey', 'thumbKey',
            'contentType', 'byteCount', 'durationSec', 'status', 'createdAt', 'updatedAt',
            'staffIds', 'feedbackCount', 'needsFeedback', 'lastFeedbackAt', 'lastReplyAt'])
          && isId(id)
          && data.playerId == getScopeId(id)
          && data.objectKey == 'clips/' + id
          && data.thumbKey == 'thumbnails/' + id
          && data.contentType in ['video/mp4', 'video/quicktime']
          && isIntegerInRange(data.byteCount, 1, 200000000)
          && isNumberInRange(data.durationSec, 0, 60.5)
          && data.status == 'uploading'
          && isInstant(data.createdAt)
          && data.staffIds == (data.ownerId == data.playerId ? [] : [data.ownerId])
          && data.feedbackCount == 0
          && data.needsFeedback == true
          && data.lastFeedbackAt == null
          && data.lastReplyAt == null;
      }

      allow get: if isViewer(getScopeId(id));
      allow list: if isViewer(resource.data.playerId);
      // A query may read at most 10 other documents, so the list across players uses a copy of
      // staffIds. A callable that removes staff updates the copy before it returns.
      allow list: if isSignedIn() && request.auth.uid in resource.data.staffIds
        && getCaller().academyId != null;
      allow create: if canUpload(request.resource.data)
        && isValidNewVideo(request.resource.data)
        && hasValidLabels(request.resource.data)
        && isLatestEdit();
      allow update: if canUpload(resource.data)
        && hasChangedOnly(['strokeType', 'status', 'updatedAt'])
        && hasValidLabels(request.resource.data)
        && isLatestEdit();
    }

    // Video analysis

    function isAnnotationAuthor(data) {
      return isActiveUser(data.authorId) && (isSelf(data.playerId) || isStaff(data.playerId));
    }

    function isNewAnnotation(id, data) {
      return isId(id)
        && data.playerId == getScopeId(id)
        && isAnnotationAuthor(data)
        && isId(data.videoId)
        && get(/databases/$(database)/documents/videos/$(data.videoId)).data.playerId == data.playerId;
    }

    match /videoComments/{id} {
      // Rules cannot loop and evaluate at most 1,000 expressions, so they bound a drawing's size.
      // The schema checks its content when the comment is read.
      function isValidDrawing(drawing) {
        return drawing.size() == 3 && drawing.points.size() <= 120;
      }

      function areValidDrawings(drawings) {
        let count = drawings.size();
        return drawings is list
          && count <= 12
          && (count <= 0 || isValidDrawing(drawings[0]))
          && (count <= 1 || isValidDrawing(drawings[1]))
          && (count <= 2 || isValidDrawing(drawings[2]))
          && (count <= 3 || isValidDrawing(drawings[3]))
          && (count <= 4 || isValidDrawing(drawings[4]))
          && (count <= 5 || isValidDrawing(drawings[5]))
          && (count <= 6 || isValidDrawing(drawings[6]))
          && (count <= 7 || isValidDrawing(drawings[7]))
          && (count <= 8 || isValidDrawing(drawings[8]))
          && (count <= 9 || isValidDrawing(drawings[9]))
          && (count <= 10 || isValidDrawing(drawings[10]))
          && (count <= 11 || isValidDrawing(drawings[11]));
      }

      function isValidComment(data) {
        return hasExactFields(data, ['videoId', 'playerId', 'authorId', 'atMs', 'parentId', 'text',
            'drawings', 'createdAt', 'updatedAt'])
          && isIntegerInRange(data.atMs, 0, 61000)
          && (data.parentId == null || isId(data.parentId))
          && isText(data.text, data.drawings.size() == 0 ? 1 : 0, 1000)
          && areValidDrawings(data.drawings)
          && isInstant(data.createdAt)
          && isLatestEdit();
      }

      allow get: if isViewer(getScopeId(id));
      allow list: if isViewer(resource.data.playerId);
      allow create: if isNewAnnotation(id, request.resource.data)
        && isValidComment(request.resource.data);
      allow update: if isAnnotationAuthor(resource.data)
        && hasChangedOnly(['text', 'drawings', 'updatedAt'])
        && isValidComment(request.resource.data);
      allow delete: if isAnnotationAuthor(resource.data);
    }

    match /phaseMarkers/{id} {
      function isValidMarker(data) {
        return hasExactFields(data, ['videoId', 'playerId', 'authorId', 'atMs', 'phase', 'updatedAt'])
          && isIntegerInRange(data.atMs, 0, 61000)
          && data.phase in ['start', 'release', 'loading', 'cocking', 'acceleration', 'contact',
            'deceleration', 'finish', 'ready', 'unitTurn', 'backswing', 'forwardSwing',
            'followThrough', 'splitStep', 'firstStep', 'run', 'adjustingSteps', 'recovery']
          && isLatestEdit();
      }

      allow get: if isViewer(getScopeId(id));
      allow list: if isViewer(resource.data.playerId);
      allow create: if isNewAnnotation(id, request.resource.data)
        && isValidMarker(request.resource.data);
      allow update: if isAnnotationAuthor(resource.data)
        && hasChangedOnly(['atMs', 'updatedAt'])
        && isValidMarker(request.resource.data);
      allow delete: if isAnnotationAuthor(resource.data);
    }

    // Chat and parent assessments: private to their author

    match /chatMessages/{id} {
      function isValidQuestion(data) {
        return hasExactFields(data, ['userId', 'role', 'text', 'createdAt', 'updatedAt'])
          && data.userId == request.auth.uid
          && data.role == 'user'
          && isText(data.text, 1, 2000)
          && isInstant(data.createdAt);
      }

      allow get: if isSelf(getScopeId(id));
      allow list: if isSelf(resource.data.userId);
      // The id of a reply has a second underscore.
      allow create: if isId(id)
        && id.split('_').size() == 2
        && isActiveUser(getScopeId(id))
        && isLatestEdit()
        && isValidQuestion(request.resource.data);
    }

    match /parentAssessments/{id} {
      function isValidAssessment(data) {
        return hasExactFields(data, ['parentId', 'answers', 'areaScores', 'guidance', 'createdAt',
            'updatedAt'])
          && data.parentId == request.auth.uid
          && data.answers is list
          && data.answers.size() == 12
          && data.answers.hasOnly([1, 2, 3, 4, 5])
          && hasExactFields(data.areaScores, ['support', 'expectations', 'matchday', 'independence'])
          && isNumberInRange(data.areaScores.support, 1, 5)
          && isNumberInRange(data.areaScores.expectations, 1, 5)
          && isNumberInRange(data.areaScores.matchday, 1, 5)
          && isNumberInRange(data.areaScores.independence, 1, 5)
          && data.guidance == null
          && isInstant(data.createdAt);
      }

      allow get: if isSelf(getScopeId(id));
      allow list: if isSelf(resource.data.parentId);
      allow create: if isId(id)
        && isActiveUser(getScopeId(id))
        && getCaller().role == 'parent'
        && isLatestEdit()
        && isValidAssessment(request.resource.data);
      allow delete: if isActiveUser(getScopeId(id));
    }
  }
}
