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
