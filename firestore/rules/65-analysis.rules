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
