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
