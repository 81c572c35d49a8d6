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
