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
