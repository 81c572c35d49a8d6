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
